/** Identifies a playable video by where its record is stored. */
export type VideoReference =
  | {kind: 'own'; videoId: string}
  | {kind: 'library'; videoId: string}
  | {kind: 'review'; reviewId: string};
