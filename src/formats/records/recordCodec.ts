import { INITIAL_RECORDS } from 'constants/records';
import {
  FORMAT_VERSION,
  RECORD_SCHEMAS,
  versionedSchema,
} from 'formats/records/recordSchemas';
import { parseTruncatedJson, salvageValue } from 'formats/records/salvage';
import type { ReadFault, RecordName, StoredRecords } from 'types/storedRecords';

export interface DecodedRecord<Name extends RecordName> {
  /** With a fault, whatever was valid. */
  value: StoredRecords[Name];
  fault?: ReadFault;
}

export const encodeRecord = (data: StoredRecords[RecordName]): string =>
  JSON.stringify({ version: FORMAT_VERSION, data });

const parseJson = (text: string): { json: unknown; isComplete: boolean } => {
  try {
    return { json: JSON.parse(text), isComplete: true };
  } catch {
    return { json: parseTruncatedJson(text), isComplete: false };
  }
};

export const decodeRecord = <Name extends RecordName>(
  name: Name,
  text: string,
): DecodedRecord<Name> => {
  const initialValue = INITIAL_RECORDS[name];
  const { json, isComplete } = parseJson(text);
  const envelope = versionedSchema.safeParse(json).data;
  if (!envelope) return { value: initialValue, fault: 'corrupt' };
  if (envelope.version > FORMAT_VERSION)
    return { value: initialValue, fault: 'newerVersion' };

  const parsed = RECORD_SCHEMAS[name].safeParse(envelope.data);
  if (isComplete && parsed.success) return { value: parsed.data };
  return {
    value: salvageValue(
      RECORD_SCHEMAS[name],
      envelope.data,
      initialValue,
    ) as StoredRecords[Name],
    fault: 'corrupt',
  };
};
