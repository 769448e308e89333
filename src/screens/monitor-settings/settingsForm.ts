import {
  ALTITUDE_RANGE_M,
  TARGET_DISTANCE_RANGE_M,
} from 'features/shots/monitorParams';
import type {MonitorParams} from 'features/shots/types';
import {
  convertFromSi,
  convertToSi,
  type Unit,
  type UnitSet,
} from 'features/shots/units';
import {parseDecimal} from 'features/text/parseDecimal';
import {t} from 'i18n';
import {z} from 'zod';

/** Takes text in `unit` and yields metres. Empty text is 0. */
function createLengthField(rangeM: {min: number; max: number}, unit: Unit) {
  const min = Math.ceil(convertFromSi(rangeM.min, unit));
  const max = Math.floor(convertFromSi(rangeM.max, unit));
  const message = t('shots.settings.rangeError', {min, max});
  return z
    .string()
    .transform(text => (text.trim() === '' ? 0 : parseDecimal(text)))
    .pipe(z.number(message).min(min, message).max(max, message))
    .transform(value => convertToSi(value, unit));
}

export function createSettingsSchema(units: UnitSet) {
  return z.object({
    mode: z.enum(['indoor', 'outdoor']),
    altitudeM: createLengthField(ALTITUDE_RANGE_M, units.altitude).transform(
      Math.round,
    ),
    targetDistanceM: createLengthField(TARGET_DISTANCE_RANGE_M, units.distance),
    club: z.string(),
  });
}

export type SettingsFormValues = z.input<
  ReturnType<typeof createSettingsSchema>
>;

/** The API stores whole metres. Of the values in `unit` that round to them, prefers a multiple of 10. */
function formatAltitude(altitudeM: number, unit: Unit): string {
  const altitude = convertFromSi(altitudeM, unit);
  const roundAltitude = Math.round(altitude / 10) * 10;
  const isEquivalent =
    Math.round(convertToSi(roundAltitude, unit)) === altitudeM;
  return String(isEquivalent ? roundAltitude : Math.trunc(altitude));
}

export function toFormValues(
  {mode, altitudeM, targetDistanceM, club}: MonitorParams,
  units: UnitSet,
): SettingsFormValues {
  const targetDistance = Number(
    convertFromSi(targetDistanceM, units.distance).toFixed(1),
  );
  return {
    mode,
    altitudeM: formatAltitude(altitudeM, units.altitude),
    targetDistanceM: targetDistance === 0 ? '' : String(targetDistance),
    club,
  };
}
