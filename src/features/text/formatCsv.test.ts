import {formatCsv} from './formatCsv';

it('starts with a byte order mark, and quotes text', () => {
  expect(formatCsv([['a;"b"', 1.5]])).toBe('\uFEFF"a;""b""",1.5\r\n');
});

it('writes null as an empty cell, and a negative number as a number', () => {
  expect(formatCsv([[null, -4]])).toBe('\uFEFF,-4\r\n');
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1', '\t1', '=1\n+1'])(
  'keeps %j from running as a formula',
  text => {
    expect(formatCsv([[text]])).toBe(`\uFEFF"'${text}"\r\n`);
  },
);
