import { getPointLabel } from 'flight/points';
import { formatDecimal } from 'formats/numberText';
import type { PointSnapshot } from 'types/routePoint';
import type { WaypointFields } from 'types/waypoint';

/** Writes `degrees` at full precision, never with an exponent, as xsd:decimal requires. */
export const formatXmlDegrees = (degrees: number): string =>
  String(degrees).includes('e') ? formatDecimal(degrees, 20) : String(degrees);

/** An airport is named by its code, with its full name as the notes. */
export const convertToWaypointFields = (
  point: PointSnapshot,
): WaypointFields => ({
  name: getPointLabel(point),
  ident: point.ident,
  notes: point.kind === 'airport' ? point.name : undefined,
  lat: point.lat,
  lon: point.lon,
});
