import { roundHeading } from 'flight/angles';
import {
  formatCourse,
  formatDistanceValue,
  formatEte,
  formatHeading,
  formatUtcTime,
  formatVariation,
} from 'formats/figures';

it.each([
  [30.02, '30 min'],
  [59.6, '1 h 0 min'],
  [92, '1 h 32 min'],
  [119.7, '2 h 0 min'],
])('shows an ETE of %d as %s', (eteMin, text) => {
  expect(formatEte(eteMin)).toBe(text);
});

it('shows a true course of 359.8 as 000', () => {
  expect(formatCourse(359.8)).toBe('000°');
});

it.each([359.85, 0.3, -0.2])('shows a heading of %d as 360', (headingDeg) => {
  expect(formatHeading(roundHeading(headingDeg))).toBe('360°');
});

it.each([
  [12.771, '12.8°E'],
  [-3.767, '3.8°W'],
  [-0.01, '0.0°'],
  [undefined, '—'],
])('shows a variation of %s as %s', (variationDeg, text) => {
  expect(formatVariation(variationDeg)).toBe(text);
});

it('converts nautical miles to kilometres', () => {
  expect(formatDistanceValue(100, 'km')).toBe('185.2');
});

it('rounds a UTC time across midnight', () => {
  expect(formatUtcTime(new Date('2027-01-07T23:59:40Z'))).toBe(
    '00:00 UTC, 8 Jan',
  );
});
