import { MAX_ROUTE_POINTS, ROUTE_LIMIT_MESSAGE } from 'constants/limits';
import { computeDistanceNm } from 'flight/greatCircle';
import {
  snapshotAirport,
  snapshotCoordinate,
  snapshotWaypoint,
} from 'flight/points';
import { parsePosition } from 'formats/coordinates/coordinateReader';
import type { Airport } from 'types/airport';
import { positionSchema } from 'types/position';
import type { PointSnapshot } from 'types/routePoint';
import type { Waypoint } from 'types/waypoint';
import { createFailure, createSuccess, type Outcome } from 'utils/outcome';
import { truncateText } from 'utils/text';

const CONNECTOR = /^(DCT|[-–—−→>]*)$/;
const ICAO_POSITION = /^(\d{2}[NS]\d{3}|\d{4}[NS]\d{5}|\d{6}[NS]\d{7})[EW]$/;
const MAX_MEANINGS = 50;
const MAX_TOKEN_LENGTH = 40;

/** Returns the points that an upper-case code stands for. */
export type PointLookup = (code: string) => PointSnapshot[];

export interface RouteToken {
  text: string;
  /** Identifies the token across edits: its text and its occurrence number. */
  key: string;
  meanings: PointSnapshot[];
  /** The chosen meaning; absent when there is an `error`. */
  point?: PointSnapshot;
  isUserChoice?: boolean;
  error?: string;
}

/** The index of the meaning that the user chose, by token key. */
export type TokenChoices = Partial<Record<string, number>>;

export const createPointLookup = (
  waypoints: Waypoint[],
  findAirports: (code: string) => Airport[],
): PointLookup => {
  const cache = new Map<string, PointSnapshot[]>();
  return (code) => {
    const points = cache.get(code) ?? [
      ...waypoints
        .filter(({ ident }) => ident?.toUpperCase() === code)
        .map(snapshotWaypoint),
      ...findAirports(code).map(snapshotAirport),
    ];
    cache.set(code, points);
    return points;
  };
};

const findMeanings = (
  text: string,
  lookUpPoints: PointLookup,
): Outcome<PointSnapshot[]> => {
  if (ICAO_POSITION.test(text)) {
    const position = parsePosition(text);
    return position.isOk && positionSchema.safeParse(position.value).success
      ? createSuccess([snapshotCoordinate(text, position.value)])
      : createFailure(`${text} has degrees, minutes or seconds out of range`);
  }
  const meanings = lookUpPoints(text).slice(0, MAX_MEANINGS);
  if (meanings.length > 0) return createSuccess(meanings);
  const hint = text.includes('-')
    ? '. Put spaces around a dash between points'
    : '';
  return createFailure(
    `${text} is not an airport code, one of your idents or a coordinate${hint}`,
  );
};

/** A closed airport is chosen automatically only when nothing else has its code. */
const listEligibleMeanings = (
  { key, meanings }: RouteToken,
  choices: TokenChoices,
): PointSnapshot[] => {
  const chosen = meanings.filter((_, index) => index === choices[key]);
  const open = meanings.filter(({ airportType }) => airportType !== 'closed');
  return [chosen, open].find((points) => points.length > 0) ?? meanings;
};

interface Path {
  points: PointSnapshot[];
  distanceNm: number;
}

const findShortestPath = (paths: Path[]): Path =>
  paths.reduce((shortest, path) =>
    path.distanceNm < shortest.distanceNm ? path : shortest,
  );

/** Picks one point from each list so that the whole route is shortest. */
const chooseNearestPoints = (
  candidateLists: PointSnapshot[][],
): PointSnapshot[] => {
  let paths: Path[] = [{ points: [], distanceNm: 0 }];
  for (const candidates of candidateLists) {
    const previousPaths = paths;
    paths = candidates.map((candidate) => {
      const best = findShortestPath(
        previousPaths.map(({ points, distanceNm }) => ({
          points,
          distanceNm:
            points.length === 0
              ? 0
              : distanceNm +
                computeDistanceNm(points[points.length - 1], candidate),
        })),
      );
      return {
        points: [...best.points, candidate],
        distanceNm: best.distanceNm,
      };
    });
  }
  return findShortestPath(paths).points;
};

export const readRouteString = (
  routeText: string,
  lookUpPoints: PointLookup,
  choices: TokenChoices = {},
): Outcome<RouteToken[]> => {
  const texts = routeText
    .toUpperCase()
    .split(/[\s,;]+/)
    .filter((text) => !CONNECTOR.test(text));
  if (texts.length > MAX_ROUTE_POINTS)
    return createFailure(
      `${ROUTE_LIMIT_MESSAGE}; this one has ${texts.length}`,
    );

  const tokens = texts.map((fullText, index): RouteToken => {
    const text = truncateText(fullText, MAX_TOKEN_LENGTH);
    const key = `${fullText} ${texts.slice(0, index).filter((earlier) => earlier === fullText).length}`;
    const meanings = findMeanings(text, lookUpPoints);
    return meanings.isOk
      ? {
          text,
          key,
          meanings: meanings.value,
          isUserChoice: choices[key] !== undefined,
        }
      : { text, key, meanings: [], error: meanings.error };
  });

  const validTokens = tokens.filter(({ error }) => !error);
  const points = chooseNearestPoints(
    validTokens.map((token) => listEligibleMeanings(token, choices)),
  );
  return createSuccess(
    tokens.map((token) =>
      token.error
        ? token
        : { ...token, point: points[validTokens.indexOf(token)] },
    ),
  );
};
