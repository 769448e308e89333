import dayjs from 'dayjs';
import {isKnownClub} from 'features/shots/clubs';
import {
  convertMetric,
  getMetricUnit,
  METRICS,
  type Metric,
} from 'features/shots/shotMetrics';
import type {Shot} from 'features/shots/types';
import type {UnitSet} from 'features/shots/units';
import {i18n, t} from 'i18n';

const ANGLE_METRICS: Metric[] = ['launch', 'direction', 'spinAxis'];

/** A value with the parts that a tile styles separately. */
export type Reading = {
  /** The number, with a degree sign if it is an angle, or a dash. */
  numeral: string;
  /** Empty for an angle, a ratio and a missing value. */
  unit: string;
  /** Both parts. */
  text: string;
  /** The metric's name and value, for a screen reader. */
  description: string;
};

export function formatClub(club: string): string {
  return isKnownClub(club) ? t(`shots.clubs.${club}`) : club;
}

export function formatSessionTime(startedAt: string): string {
  return dayjs(startedAt).format('ddd D MMM YYYY, HH:mm');
}

export function getUnitLabel(metric: Metric, units: UnitSet): string {
  const unit = getMetricUnit(metric, units);
  if (unit) {
    return t(`shots.units.${unit.symbol}`);
  }
  if (ANGLE_METRICS.includes(metric)) {
    return t('shots.units.degrees');
  }
  return metric === 'spin' ? t('shots.units.rpm') : '';
}

export function formatReading(
  metric: Metric,
  siValue: number | null,
  units: UnitSet,
): Reading {
  const name = t(`shots.metrics.${metric}`);
  if (siValue === null) {
    const dash = t('shots.missingValue');
    return {
      numeral: dash,
      unit: '',
      text: dash,
      description: `${name}: ${t('shots.notMeasured')}`,
    };
  }
  const digits = i18n.numberToRounded(convertMetric(metric, siValue, units), {
    precision: METRICS[metric].decimalCount,
    delimiter: ',',
  });
  const unitLabel = getUnitLabel(metric, units);
  const [numeral, unit] = ANGLE_METRICS.includes(metric)
    ? [digits + unitLabel, '']
    : [digits, unitLabel];
  const text = `${numeral} ${unit}`.trim();
  return {numeral, unit, text, description: `${name}: ${text}`};
}

export function formatShotReading(
  metric: Metric,
  shot: Shot | undefined,
  units: UnitSet,
): Reading {
  return formatReading(
    metric,
    shot ? METRICS[metric].readValue(shot) : null,
    units,
  );
}

/** The size of a signed distance in whole units, or null if that is 0. */
export function formatDeviation(
  deviationM: number,
  units: UnitSet,
): string | null {
  const {numeral, text} = formatReading('carry', Math.abs(deviationM), units);
  return numeral === '0' ? null : text;
}
