import type {VideoTiming} from 'features/video/videoTiming';

/** The reference when neither video gives the real duration of a downswing. */
const TYPICAL_DOWNSWING_MS = 280;

/**
 * File time per unit of shared time for a video that is compared with `other`.
 * An unknown scale is chosen so that both downswings last equally long.
 */
export function resolveTimeScale(
  {timeScale, downswingMs}: VideoTiming,
  other: VideoTiming,
): number {
  if (timeScale !== null || downswingMs === null) {
    return timeScale ?? 1;
  }
  const referenceMs =
    other.timeScale !== null && other.downswingMs !== null
      ? other.downswingMs / other.timeScale
      : TYPICAL_DOWNSWING_MS;
  return downswingMs / referenceMs;
}
