import type {BallReport} from './ballReport';

export type BallEvent = {
  isBallPresent: boolean;
  isRegionStill: boolean;
  /** When the ball left, on the phone's clock. Set only for a departure. */
  impactAtMs: number | null;
};

export function toBallEvent(
  {departureDelayMs, ...ball}: BallReport,
  nowMs: number,
): BallEvent {
  return {
    ...ball,
    impactAtMs: departureDelayMs === null ? null : nowMs - departureDelayMs,
  };
}
