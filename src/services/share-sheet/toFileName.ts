const MAX_CHARACTER_COUNT = 50;
const FALLBACK_NAME = 'Throughline';

/** Removes what a path or a URI would interpret from a user's `title`. */
export function toFileName(title: string, extension: string): string {
  const words = title.split(/[\s/\\:*?"<>|%#.]+/).filter(Boolean);
  const characters = Array.from(words.join(' '))
    .filter(character => character >= ' ')
    .slice(0, MAX_CHARACTER_COUNT);
  return `${characters.join('').trim() || FALLBACK_NAME}.${extension}`;
}
