/** Returns the first letters of the first and last words of `displayName`. */
export function getInitials(displayName) {
  const [firstWord, ...otherWords] = displayName.trim().split(/\s+/);
  return [firstWord, ...otherWords.slice(-1)]
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
