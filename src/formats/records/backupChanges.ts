import { dequal } from 'dequal';

import type { BackupRecords } from 'formats/records/backup';
import { formatRouteTitle } from 'formats/report/routeTitle';
import type { Settings } from 'types/settings';
import { omitById } from 'utils/collections';
import { formatCount, formatInteger, joinParts } from 'utils/text';

const NO_CHANGE = 'No change';
const MAX_LISTED_NAMES = 5;

const SETTING_LABELS: [keyof Settings, string][] = [
  ['distanceUnit', 'distance unit'],
  ['defaultAircraftId', 'default aircraft'],
  ['appearance', 'appearance'],
  ['paperSize', 'paper size'],
];

export interface BackupChange {
  label: string;
  summary: string;
  /** Names what is on the device but not in the backup. */
  removal?: string;
}

/** The JSON round trip drops undefined fields, as writing a backup does. */
const isUnchanged = (current: unknown, restored: unknown): boolean =>
  dequal(restored, JSON.parse(JSON.stringify(current)));

const describeRemoval = (names: string[]): string | undefined => {
  if (names.length === 0) return undefined;
  const unlistedCount = names.length - MAX_LISTED_NAMES;
  const suffix =
    unlistedCount > 0 ? ` and ${formatInteger(unlistedCount)} more` : '';
  return `Removes ${names.slice(0, MAX_LISTED_NAMES).join(', ')}${suffix}`;
};

const compareLists = <T extends { id: string }>(
  label: string,
  current: T[],
  restored: T[],
  getName: (item: T) => string,
): BackupChange => {
  const currentById = new Map(current.map((item) => [item.id, item]));
  const removed = omitById(current, restored);
  const retained = restored.filter(({ id }) => currentById.has(id));
  const changed = retained.filter(
    (item) => !isUnchanged(currentById.get(item.id), item),
  );

  const counts = {
    added: restored.length - retained.length,
    changed: changed.length,
    removed: removed.length,
    unchanged: retained.length - changed.length,
  };
  const summary = joinParts(
    ...Object.entries(counts).map(
      ([verb, count]) => count > 0 && `${formatInteger(count)} ${verb}`,
    ),
  );
  return {
    label,
    summary: summary || NO_CHANGE,
    removal: describeRemoval(removed.map(getName)),
  };
};

const describeRouteChange = (
  { route: current }: BackupRecords,
  { route: restored }: BackupRecords,
): string => {
  if (isUnchanged(current, restored)) return NO_CHANGE;
  const { points } = restored;
  return points.length === 0
    ? 'Becomes empty'
    : `Becomes ${formatRouteTitle(points)}, ${formatCount(points.length, 'point')}`;
};

/** Describes what replacing `current` with `restored` would change. */
export const listBackupChanges = (
  current: BackupRecords,
  restored: BackupRecords,
): BackupChange[] => {
  const changedSettings = SETTING_LABELS.filter(
    ([key]) => current.settings[key] !== restored.settings[key],
  ).map(([, label]) => label);
  return [
    compareLists(
      'Waypoints',
      current.waypoints,
      restored.waypoints,
      ({ name }) => name,
    ),
    compareLists(
      'Aircraft',
      current.aircraft,
      restored.aircraft,
      ({ name }) => name,
    ),
    compareLists(
      'Saved routes',
      current.savedRoutes,
      restored.savedRoutes,
      ({ name }) => name,
    ),
    compareLists('History', current.history, restored.history, ({ points }) =>
      formatRouteTitle(points),
    ),
    { label: 'Current route', summary: describeRouteChange(current, restored) },
    {
      label: 'Settings',
      summary:
        changedSettings.length > 0
          ? `Changes ${changedSettings.join(', ')}`
          : NO_CHANGE,
    },
  ];
};
