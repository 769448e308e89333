import {listClubs, listShots} from 'features/shots/historyFilter';
import {convertMetric, METRICS, type Metric} from 'features/shots/shotMetrics';
import type {Shot} from 'features/shots/types';
import type {UnitSet} from 'features/shots/units';
import {formatCsv} from 'features/text/formatCsv';
import {t} from 'i18n';
import {formatClub, getUnitLabel} from './formatShots';

const COLUMN_METRICS = Object.keys(METRICS) as Metric[];

/** As `YYYY-MM-DD HH:mm:ss`. dayjs's `format` is too slow on Hermes to call for each shot. */
function formatLocalTime(time: string): string {
  const date = new Date(time);
  const shiftedDate = new Date(
    date.getTime() - date.getTimezoneOffset() * 60_000,
  );
  return shiftedDate.toISOString().slice(0, 19).replace('T', ' ');
}

function formatColumnName(metric: Metric, units: UnitSet): string {
  const name = t(`shots.metrics.${metric}`);
  const unit = getUnitLabel(metric, units);
  return unit ? t('shots.csv.withUnit', {name, unit}) : name;
}

function getCellValue(
  metric: Metric,
  shot: Shot,
  units: UnitSet,
): number | null {
  const siValue = METRICS[metric].readValue(shot);
  return siValue === null
    ? null
    : Math.round(convertMetric(metric, siValue, units) * 100) / 100;
}

/** One row for each shot, in the user's units and time zone. */
export function formatShotsCsv(
  sessions: readonly {startedAt: string; shots: Shot[]}[],
  units: UnitSet,
): string {
  const header = [
    t('shots.csv.session'),
    t('shots.csv.time'),
    t('shots.club'),
    ...COLUMN_METRICS.map(metric => formatColumnName(metric, units)),
  ];
  const clubNames = new Map(
    listClubs(listShots(sessions)).map(club => [club, formatClub(club)]),
  );
  const rows = sessions.flatMap(({startedAt, shots}) => {
    const sessionTime = formatLocalTime(startedAt);
    return shots.map(shot => [
      sessionTime,
      formatLocalTime(shot.recordedAt),
      clubNames.get(shot.club) ?? shot.club,
      ...COLUMN_METRICS.map(metric => getCellValue(metric, shot, units)),
    ]);
  });
  return formatCsv([header, ...rows]);
}
