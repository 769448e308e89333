import {createShot} from '../../../dev/testing/sampleRecords';
import {
  filterSessions,
  listMonths,
  NO_FILTER,
  type Period,
} from './historyFilter';

const NOW_MS = new Date('2026-05-07T12:00').getTime();

function createSession(localTime: string, clubs = ['driver']) {
  return {
    id: localTime,
    startedAt: new Date(localTime).toISOString(),
    shots: clubs.map(club => createShot({club})),
  };
}

const SESSIONS = [
  '2026-05-07T00:00',
  '2026-05-06T23:59',
  '2026-05-01T00:00',
  '2026-04-30T23:59',
].map(time => createSession(time));

it.each<[Period, number[]]>([
  [{kind: 'all'}, [0, 1, 2, 3]],
  [{kind: 'recent', dayCount: 1}, [0]],
  [{kind: 'recent', dayCount: 7}, [0, 1, 2]],
  [{kind: 'month', month: '2026-04'}, [3]],
])('bounds the period %j at local midnight', (period, expectedIndexes) => {
  const sessions = filterSessions(SESSIONS, {period, club: null}, NOW_MS);

  expect(sessions).toEqual(expectedIndexes.map(index => SESSIONS[index]));
});

it('keeps only the shots of the club, and the sessions that have one', () => {
  const sessions = [
    createSession('2026-05-02T10:00', ['driver', '7-iron']),
    createSession('2026-05-01T10:00'),
  ];

  const filtered = filterSessions(
    sessions,
    {...NO_FILTER, club: '7-iron'},
    NOW_MS,
  );

  expect(filtered).toMatchObject([
    {id: '2026-05-02T10:00', shots: [{club: '7-iron'}]},
  ]);
});

it('lists each month once', () => {
  expect(listMonths(SESSIONS)).toEqual(['2026-05', '2026-04']);
});
