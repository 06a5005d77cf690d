import { PRESET_PROFILES } from 'constants/presets';
import { describeLeg } from 'formats/report/legSentence';
import { buildReport } from 'formats/report/report';

import {
  buildAircraft,
  buildAirportPoint,
  buildPoint,
  buildResult,
  SIXTY_NM_DEG,
} from '../../../test/builders';

const POINTS = [buildPoint('A', 0, 0), buildPoint('B', 0, SIXTY_NM_DEG)];
const createReport = (overrides, points = POINTS) =>
  buildReport(buildResult(points, overrides), 'NM');

it('says by how much the usable fuel is exceeded', () => {
  expect(
    createReport({ aircraft: buildAircraft({ usableFuel: 12 }) }).banners,
  ).toEqual([
    {
      tone: 'critical',
      title: 'Exceeds usable fuel',
      detail: 'Short by 1.5 USG.',
    },
  ]);
});

it('checks against the fuel on board', () => {
  expect(
    createReport({
      aircraft: buildAircraft({ usableFuel: 40 }),
      fuelOnBoard: 13,
    }).banners,
  ).toMatchObject([
    { title: 'Exceeds fuel on board', detail: 'Short by 0.5 USG.' },
  ]);
});

it('names the stretch that is short', () => {
  const points = [
    POINTS[0],
    { ...POINTS[1], stop: 'refuel' },
    buildPoint('C', 0, 3 * SIXTY_NM_DEG),
  ];
  expect(
    createReport({ aircraft: buildAircraft({ usableFuel: 15 }) }, points)
      .banners,
  ).toMatchObject([{ detail: 'Short by 3.5 USG from B to C.' }]);
});

it('says what was not checked or included', () => {
  expect(createReport().assumptions).toEqual([
    'Usable fuel is not set, so it was not checked.',
    'Climb fuel is not included.',
  ]);
});

it.each([
  [{}, true],
  [{ registration: 'N123' }, true],
  [{ cruiseTasKt: 110 }, false],
])('calls a preset edited with %j a sample: %s', (edits, isSample) => {
  const { assumptions } = createReport({
    aircraft: { ...PRESET_PROFILES[0], ...edits },
  });
  expect(assumptions.some((text) => text.includes('samples'))).toBe(isSample);
});

it('shows dashes and the flag on a zero-length leg', () => {
  expect(createReport({}, [POINTS[0], POINTS[0]]).legRows).toMatchObject([
    {
      cells: { distance: '0.0', trueCourse: '—', heading: '—' },
      notices: [{ title: 'zero-length leg' }],
    },
  ]);
});

it('flags a closed alternate', () => {
  const { alternateRow } = createReport({
    alternate: buildAirportPoint('XX01', 0, 1.2, { airportType: 'closed' }),
  });
  expect(alternateRow).toMatchObject({
    title: 'Alternate: B → XX01',
    notices: [{ title: 'XX01 is closed' }],
  });
});

it('describes a leg as one sentence', () => {
  const report = createReport();
  expect(describeLeg(report.legRows[0], report)).toBe(
    'A to B: magnetic heading 094 degrees, 60.0 nautical miles, 30 minutes, 5.0 US gallons, true course 090 degrees, variation 3.8 degrees west',
  );
});
