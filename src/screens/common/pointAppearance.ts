import type { IconName } from 'components/Icon';
import type { TagProps } from 'components/Tag';
import { AIRPORT_TYPE_LABELS } from 'formats/airportText';
import { formatPosition } from 'formats/coordinates/coordinateWriter';
import type { AirportType } from 'types/airport';
import type { PointSnapshot } from 'types/routePoint';
import type { Waypoint } from 'types/waypoint';
import { joinParts } from 'utils/text';

export const AIRPORT_ICONS: Record<AirportType, IconName> = {
  large_airport: 'airplane-outline',
  medium_airport: 'airplane-outline',
  small_airport: 'airplane-outline',
  heliport: 'aperture-outline',
  seaplane_base: 'boat-outline',
  balloonport: 'balloon-outline',
  closed: 'close-circle-outline',
};

export const getPointIcon = ({
  kind,
  airportType,
}: PointSnapshot): IconName => {
  if (airportType) return AIRPORT_ICONS[airportType];
  return kind === 'waypoint' ? 'location-outline' : 'locate-outline';
};

export const getAirportTag = (type: AirportType): TagProps => ({
  label: AIRPORT_TYPE_LABELS[type],
  tone: type === 'closed' ? 'critical' : 'neutral',
});

/** Tags an airport only if it is not an ordinary open one. */
export const listPointTags = ({ airportType }: PointSnapshot): TagProps[] =>
  airportType && !airportType.endsWith('_airport')
    ? [getAirportTag(airportType)]
    : [];

export const describeWaypoint = (
  waypoint: Waypoint,
): { title: string; caption: string; tags: TagProps[] } => ({
  title: waypoint.name,
  caption: joinParts(waypoint.ident, formatPosition(waypoint)),
  tags: waypoint.source === 'manual' ? [] : [{ label: waypoint.source }],
});
