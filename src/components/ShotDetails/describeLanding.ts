import {isPutter} from 'features/shots/shotFlight';
import type {Shot} from 'features/shots/types';
import type {UnitSet} from 'features/shots/units';
import {t} from 'i18n';
import {formatDeviation} from 'i18n/formatShots';
import type {Tone} from 'theme';

/** A carry within this fraction of the target counts as a good one. */
const TARGET_TOLERANCE = 0.05;

export function describeTargetDeviation(
  carryM: number,
  targetDistanceM: number,
  units: UnitSet,
): {text: string; tone: Tone} {
  const deviationM = carryM - targetDistanceM;
  const distance = formatDeviation(deviationM, units);
  if (distance === null) {
    return {text: t('shots.card.onTarget'), tone: 'success'};
  }
  return {
    text: t(
      deviationM > 0 ? 'shots.card.pastTarget' : 'shots.card.shortOfTarget',
      {distance},
    ),
    tone:
      Math.abs(deviationM) <= targetDistanceM * TARGET_TOLERANCE
        ? 'success'
        : 'warning',
  };
}

/** Returns null if the shot has a flight. */
export function describeMissingFlight(shot: Shot | undefined): string | null {
  if (!shot) {
    return t('shots.card.noShot');
  }
  if (shot.carryM !== null) {
    return null;
  }
  return t(isPutter(shot.club) ? 'shots.card.putt' : 'shots.card.noFlight');
}

export function describeLateralOffset(
  lateralOffsetM: number,
  units: UnitSet,
): string {
  const distance = formatDeviation(lateralOffsetM, units);
  if (distance === null) {
    return t('shots.card.onLine');
  }
  return t(lateralOffsetM > 0 ? 'shots.card.right' : 'shots.card.left', {
    distance,
  });
}
