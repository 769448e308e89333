/** Returns the first code point of each of the first two words, in upper case. */
export function getInitials(nickname: string): string {
  const words = nickname.trim().split(/\s+/).slice(0, 2);
  return words
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
