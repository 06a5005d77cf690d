import { parseNumber } from 'formats/numberText';

it.each([
  ['8,9', 8.9],
  [' 8.9 ', 8.9],
  ['−4', -4],
  ['+.5', 0.5],
  ['12.', 12],
  ['\u00a0110\n', 110],
  ['-0', 0],
])('reads %j as %d', (text, value) => {
  expect(parseNumber(text)).toEqual({ isOk: true, value });
});

it.each([
  '',
  ' ',
  '12abc',
  '1e3',
  '1,2,3',
  '1.200,5',
  '0x10',
  'Infinity',
  '1 2',
  '-',
  '9'.repeat(400),
])('refuses %j', (text) => {
  expect(parseNumber(text).isOk).toBe(false);
});
