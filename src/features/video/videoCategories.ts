export const VIDEO_CATEGORIES = [
  'swing',
  'putting',
  'weightShift',
  'spineTurn',
  'equipment',
  'practiceTips',
  'proSwings',
] as const;
