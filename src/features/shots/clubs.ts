/** Longest first. */
export const CLUBS = [
  'driver',
  '3-wood',
  '5-wood',
  '7-wood',
  '3-hybrid',
  '4-hybrid',
  '5-hybrid',
  '3-iron',
  '4-iron',
  '5-iron',
  '6-iron',
  '7-iron',
  '8-iron',
  '9-iron',
  'pitching-wedge',
  'gap-wedge',
  'sand-wedge',
  'lob-wedge',
  'putter',
] as const;

export type Club = (typeof CLUBS)[number];

/** The API accepts any text as a club, so a synced shot can have one that is not in `CLUBS`. */
export function isKnownClub(club: string): club is Club {
  return CLUBS.includes(club as Club);
}

function getSortIndex(club: string): number {
  return isKnownClub(club) ? CLUBS.indexOf(club) : CLUBS.length;
}

export function compareClubs(first: string, second: string): number {
  return getSortIndex(first) - getSortIndex(second);
}
