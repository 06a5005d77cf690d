import { NO_VALUE } from 'formats/figures';
import type { LegRow } from 'formats/report/legRows';
import type { Report } from 'formats/report/report';

const UNIT_NAMES = {
  NM: 'nautical miles',
  km: 'kilometres',
  USG: 'US gallons',
  L: 'litres',
  LB: 'pounds',
};

const describeAngle = (label: string, cell: string): string =>
  cell === NO_VALUE
    ? `no ${label}`
    : `${label} ${cell.replace('E', ' east').replace('W', ' west').replace('°', ' degrees')}`;

const describeDuration = (cell: string): string =>
  cell.replace(
    /(\d+) (h|min)/g,
    (_, count, unit) =>
      `${count} ${unit === 'h' ? 'hour' : 'minute'}${count === '1' ? '' : 's'}`,
  );

/** Describes a leg as one sentence for a screen reader, followed by its notices. */
export const describeLeg = (
  { title, cells, notices }: LegRow,
  { distanceUnit, fuelUnit }: Report,
): string => {
  const clauses = [
    describeAngle('magnetic heading', cells.heading),
    `${cells.distance} ${UNIT_NAMES[distanceUnit]}`,
    describeDuration(cells.ete),
    `${cells.fuel} ${UNIT_NAMES[fuelUnit]}`,
    describeAngle('true course', cells.trueCourse),
    describeAngle('variation', cells.variation),
  ];
  return [
    `${title.replace('→', 'to')}: ${clauses.join(', ')}`,
    ...notices.map((notice) => notice.title),
  ].join('. ');
};
