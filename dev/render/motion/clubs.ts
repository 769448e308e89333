export type ClubName = 'driver' | 'iron' | 'putter';

export const BALL_RADIUS_M = 0.0214;

type Club = {
  /** From the hands to the centre of the head. */
  lengthM: number;
  /** From the centre of the head to the face. */
  faceOffsetM: number;
  ballPosition: [x: number, y: number, z: number];
};

export const CLUBS: Record<ClubName, Club> = {
  driver: {lengthM: 1.03, faceOffsetM: 0.05, ballPosition: [0.19, 0.045, 1.02]},
  iron: {
    lengthM: 0.89,
    faceOffsetM: 0.015,
    ballPosition: [0.08, BALL_RADIUS_M, 0.76],
  },
  putter: {
    lengthM: 0.8,
    faceOffsetM: 0.015,
    ballPosition: [0.07, BALL_RADIUS_M, 0.54],
  },
};
