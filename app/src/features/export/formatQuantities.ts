const BYTES_PER_KB = 1000;
const KB_PER_MB = 1000;

/** Uses decimal units, as the file managers of iOS and Android do. */
export function formatFileSize(sizeBytes: number): string {
  const sizeKb = Math.max(1, Math.round(sizeBytes / BYTES_PER_KB));
  return sizeKb < KB_PER_MB ? `${sizeKb} KB` : `${(sizeKb / KB_PER_MB).toFixed(1)} MB`;
}

/** Rounds up, since the weight is shown as an upper bound. */
export function formatWeight(weightGrams: number): string {
  return `${weightGrams < 10 ? Math.ceil(weightGrams * 10) / 10 : Math.ceil(weightGrams)} g`;
}
