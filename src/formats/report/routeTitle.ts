import { getPointLabel } from 'flight/points';
import type { PointSnapshot } from 'types/routePoint';

export const formatPointSequence = (points: PointSnapshot[]): string =>
  points.map(getPointLabel).join(' → ');

/** `KPAO → KSBP`, or the label of a single point. */
export const formatRouteTitle = (points: PointSnapshot[]): string =>
  formatPointSequence(
    points.filter((_, index) => index === 0 || index === points.length - 1),
  );
