/** Returns "1 trip" or "3 trips". `noun` must have a regular plural. */
export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
