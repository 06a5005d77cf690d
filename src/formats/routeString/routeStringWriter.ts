import { computeDistanceNm } from 'flight/greatCircle';
import { formatIcaoPosition } from 'formats/coordinates/coordinateWriter';
import {
  readRouteString,
  type PointLookup,
} from 'formats/routeString/routeStringReader';
import type { PointSnapshot } from 'types/routePoint';

// Covers the rounding of a position to whole seconds.
const POSITION_TOLERANCE_NM = 0.02;

/** Lists the tokens that could stand for `point`, most readable first. The last always works. */
const listTokenOptions = (point: PointSnapshot): string[] => {
  const codes =
    point.kind === 'airport' ? [point.ident, point.refId] : [point.ident];
  const usableCodes = codes
    .map((code = '') => code.toUpperCase())
    .filter((code) => /^[A-Z0-9][A-Z0-9-]*$/.test(code) && code !== 'DCT');
  return [...usableCodes, formatIcaoPosition(point)];
};

/** Writes `points` as text, replacing each code that would read back as another position. */
export const writeRouteString = (
  points: PointSnapshot[],
  lookUpPoints: PointLookup,
): string => {
  const optionLists = points.map(listTokenOptions);

  while (true) {
    const routeText = optionLists.map(([token]) => token).join(' DCT ');
    const tokens = readRouteString(routeText, lookUpPoints);
    if (!tokens.isOk)
      throw new Error(
        `points has ${points.length} items, over the route limit`,
      );

    const misreadLists = optionLists.filter((options, index) => {
      const { point } = tokens.value[index];
      return (
        options.length > 1 &&
        (!point ||
          computeDistanceNm(point, points[index]) > POSITION_TOLERANCE_NM)
      );
    });
    if (misreadLists.length === 0) return routeText;
    misreadLists.forEach((options) => options.shift());
  }
};
