/** "1 design", "6 designs". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count.toLocaleString('en-GB')} ${singularNoun}${count === 1 ? '' : 's'}`;
}
