import dayjs from 'dayjs';
import {compareClubs} from './clubs';
import type {Shot} from './types';

/** `month` is a local calendar month, as `YYYY-MM`. */
export type Period =
  | {kind: 'all'}
  | {kind: 'recent'; dayCount: number}
  | {kind: 'month'; month: string};

/** A null `club` matches each club. */
export type HistoryFilter = {period: Period; club: string | null};

export const NO_FILTER: HistoryFilter = {period: {kind: 'all'}, club: null};

type Session = {startedAt: string; shots: Shot[]};

/** The end is exclusive. Days are the phone's calendar days, and today counts as one. */
function getTimeRangeMs(
  period: Period,
  nowMs: number,
): [startMs: number, endMs: number] {
  switch (period.kind) {
    case 'all':
      return [-Infinity, Infinity];
    case 'recent':
      return [
        dayjs(nowMs)
          .subtract(period.dayCount - 1, 'day')
          .startOf('day')
          .valueOf(),
        Infinity,
      ];
    case 'month': {
      const start = dayjs(`${period.month}-01`);
      return [start.valueOf(), start.add(1, 'month').valueOf()];
    }
  }
}

export function filterShots(shots: Shot[], club: string | null): Shot[] {
  return club === null ? shots : shots.filter(shot => shot.club === club);
}

/** The sessions that started in the period and have a shot with the club, each with only those shots. */
export function filterSessions<Filtered extends Session>(
  sessions: readonly Filtered[],
  {period, club}: HistoryFilter,
  nowMs: number,
): Filtered[] {
  const [startMs, endMs] = getTimeRangeMs(period, nowMs);
  return sessions
    .filter(
      ({startedAt}) =>
        Date.parse(startedAt) >= startMs && Date.parse(startedAt) < endMs,
    )
    .map(session => ({...session, shots: filterShots(session.shots, club)}))
    .filter(({shots}) => shots.length > 0);
}

export function listShots(sessions: readonly Session[]): Shot[] {
  // On Hermes, `concat` is several times faster than `flatMap`.
  return ([] as Shot[]).concat(...sessions.map(session => session.shots));
}

/** The distinct clubs, longest first. */
export function listClubs(shots: readonly Pick<Shot, 'club'>[]): string[] {
  return Array.from(new Set(shots.map(shot => shot.club))).sort(compareClubs);
}

/** The distinct months, in the order of `sessions`. */
export function listMonths(sessions: readonly Session[]): string[] {
  // dayjs's `format` is too slow on Hermes to call for each session.
  const months = sessions.map(({startedAt}) => {
    const date = new Date(startedAt);
    return `${date.getFullYear()}-${String(date.getMonth() + 1).padStart(2, '0')}`;
  });
  return Array.from(new Set(months));
}
