import {UNIT_SETS} from 'features/shots/units';
import {createShot} from '../../dev/testing/sampleRecords';
import {formatClub, formatReading} from './formatShots';
import {formatShotsCsv} from './formatShotsCsv';

it.each([
  ['carry', 139, 'imperial', '152 yd'],
  ['carry', 139, 'metric', '139 m'],
  ['ballSpeed', 50, 'imperial', '112 mph'],
  ['ballSpeed', 50, 'metric', '180 km/h'],
  ['launch', 17, 'metric', '17.0°'],
  ['spin', 6480.4, 'metric', '6,480 rpm'],
  ['smash', 1.4, 'metric', '1.40'],
  ['carry', 0, 'metric', '0 m'],
  ['carry', null, 'metric', '—'],
] as const)(
  'formats the %s %s in %s units as %s',
  (metric, siValue, units, expected) => {
    expect(formatReading(metric, siValue, UNIT_SETS[units]).text).toBe(
      expected,
    );
  },
);

it('shows an unknown club as it was stored', () => {
  expect(formatClub('my.chipper')).toBe('my.chipper');
});

it('exports a shot in local time, with empty cells for missing values', () => {
  const startedAt = new Date('2026-05-01T10:00').toISOString();
  const shot = createShot({
    club: '7-iron',
    recordedAt: new Date('2026-05-01T10:05').toISOString(),
  });

  const lines = formatShotsCsv(
    [{startedAt, shots: [shot]}],
    UNIT_SETS.imperial,
  ).split('\r\n');

  expect(lines).toEqual([
    '\uFEFF"Session","Time","Club","Carry (yd)","Total (yd)","Apex (yd)","Offline (yd)","Ball speed (mph)","Club speed (mph)","Smash","Launch (°)","Direction (°)","Spin (rpm)","Spin axis (°)"',
    '"2026-05-01 10:00:00","2026-05-01 10:05:00","7 iron",153.11,161.85,29.53,-4.37,116.32,,,17,-1,6500,3',
    '',
  ]);
});
