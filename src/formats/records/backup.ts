import { z } from 'zod';

import { MAX_BACKUP_BYTES } from 'constants/limits';
import { RECORD_LABELS } from 'constants/records';
import {
  FORMAT_VERSION,
  RECORD_SCHEMAS,
  versionedSchema,
} from 'formats/records/recordSchemas';
import { timestampSchema } from 'types/fields';
import type { RecordName, StoredRecords } from 'types/storedRecords';
import {
  createFailure,
  createSuccess,
  SUCCESS,
  type Outcome,
} from 'utils/outcome';

const FORMAT_NAME = 'legwork-backup';

const headerSchema = versionedSchema.extend({ format: z.literal(FORMAT_NAME) });

// Parsing strips unknown keys, so an entitlement added to a file is never read.
const backupSchema = z.object({
  createdAt: timestampSchema,
  records: z.object(RECORD_SCHEMAS).omit({ entitlement: true }),
});

export type Backup = z.infer<typeof backupSchema>;

export type BackupRecords = Omit<StoredRecords, 'entitlement'>;

export const writeBackup = (
  { waypoints, aircraft, route, savedRoutes, history, settings }: BackupRecords,
  date: Date,
): string =>
  JSON.stringify({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    createdAt: date.toISOString(),
    records: { waypoints, aircraft, route, savedRoutes, history, settings },
  });

export const checkBackupSize = (sizeBytes: number): Outcome =>
  sizeBytes > MAX_BACKUP_BYTES
    ? createFailure('It is too large. The limit is 6 MB.')
    : SUCCESS;

const describeIssue = ({ path, message }: z.core.$ZodIssue): string => {
  const [, recordName, itemIndex] = path;
  const part = RECORD_LABELS[recordName as RecordName] ?? 'header';
  const item = typeof itemIndex === 'number' ? `, entry ${itemIndex + 1}` : '';
  return `There is an error in its ${part}${item}: ${message}.`;
};

export const readBackup = (bytes: Uint8Array): Outcome<Backup> => {
  const size = checkBackupSize(bytes.length);
  if (!size.isOk) return size;

  let json: unknown;
  try {
    json = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    return createFailure(
      error instanceof SyntaxError
        ? 'It is cut off, damaged or not a Legwork backup.'
        : 'It is not UTF-8 text.',
    );
  }

  const header = headerSchema.safeParse(json).data;
  if (!header) return createFailure('It is not a Legwork backup.');
  if (header.version > FORMAT_VERSION)
    return createFailure(
      'It was made by a newer version of Legwork. Update the app first.',
    );

  const backup = backupSchema.safeParse(json);
  return backup.success
    ? createSuccess(backup.data)
    : createFailure(describeIssue(backup.error.issues[0]));
};
