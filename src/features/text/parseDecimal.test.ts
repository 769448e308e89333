import {parseDecimal} from './parseDecimal';

it.each([
  ['137.5', 137.5],
  ['137,5', 137.5],
  [' -28 ', -28],
  [',5', 0.5],
  ['150,', 150],
  ['0,125', 0.125],
  ['5,280', 5280],
  ['1.609', 1609],
])('reads "%s" as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

it.each(['', '-', '12 yd', '1,2,3', '1e3', '0x10', 'Infinity'])(
  'rejects "%s"',
  text => {
    expect(parseDecimal(text)).toBeNull();
  },
);
