import type {Shot} from './types';

const MIN_HALF_WIDTH_M = 10;
const MARGIN_M = 8;

export type Landing = {club: string; lateralOffsetM: number; carryM: number};

/** The plotted area. It is symmetric about the target line. */
export type DispersionBounds = {
  halfWidthM: number;
  minCarryM: number;
  maxCarryM: number;
};

/** Leaves out each shot without a carry or a direction. */
export function listLandings(shots: readonly Shot[]): Landing[] {
  return shots.flatMap(({club, lateralOffsetM, carryM}) =>
    lateralOffsetM === null || carryM === null
      ? []
      : [{club, lateralOffsetM, carryM}],
  );
}

/** `landings` must not be empty. */
export function calculateBounds(
  landings: readonly Landing[],
): DispersionBounds {
  const carriesM = landings.map(landing => landing.carryM);
  const offsetsM = landings.map(landing => Math.abs(landing.lateralOffsetM));
  return {
    halfWidthM: Math.max(MIN_HALF_WIDTH_M, ...offsetsM) + MARGIN_M,
    minCarryM: Math.max(0, Math.min(...carriesM) - MARGIN_M),
    maxCarryM: Math.max(...carriesM) + MARGIN_M,
  };
}
