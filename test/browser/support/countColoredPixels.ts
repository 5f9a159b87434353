import { decode } from 'fast-png';

/** The stage, its grid and the controls over it are all below this. */
const MIN_CHROMA = 100;

/** Counts the strongly coloured pixels of a screenshot: a measure of the area that a coloured model covers. */
export function countColoredPixels(png: Uint8Array): number {
  const { data, channels } = decode(png);
  let pixelCount = 0;
  for (let offset = 0; offset < data.length; offset += channels) {
    const [red, green, blue] = data.subarray(offset, offset + 3);
    if (Math.max(red, green, blue) - Math.min(red, green, blue) >= MIN_CHROMA) pixelCount++;
  }
  return pixelCount;
}
