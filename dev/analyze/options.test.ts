import {parseOptions} from './options';

it('parses a marker and a ball region', () => {
  expect(
    parseOptions([
      '--marker',
      'hands,12,0.5,1',
      '--ball-region',
      '0.25,0.75',
      'a.mp4',
    ]),
  ).toEqual({
    filePaths: ['a.mp4'],
    marker: {target: 'hands', frameIndex: 12, x: 0.5, y: 1},
    ballRegionCenter: {x: 0.25, y: 0.75},
  });
});

it.each([
  'ball,1,0.5,0.5',
  'hands,1.5,0.5,0.5',
  'hands,1,320,0.5',
  'hands,1,,0.5',
  'hands,1,0.5',
])('rejects the marker %s', marker => {
  expect(() => parseOptions(['--marker', marker, 'a.mp4'])).toThrow(
    `Invalid --marker ${marker}`,
  );
});

it('rejects a call with no video', () => {
  expect(() => parseOptions([])).toThrow('Usage');
});
