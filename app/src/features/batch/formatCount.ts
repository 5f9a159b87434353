/** Returns "1 label" or "1,000 labels", for a `noun` with a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-GB')} ${noun}${count === 1 ? '' : 's'}`;
}
