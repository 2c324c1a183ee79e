import { isEqual } from 'es-toolkit/predicate';
import { isApiError } from '../connection/describeError.ts';

export type VersionedRecord<Fields> = Fields & { version: number };

interface RecordEndpoint<Fields, StoredRecord> {
  fetchRecord: () => Promise<StoredRecord>;
  updateRecord: (update: VersionedRecord<Partial<Fields>>) => Promise<StoredRecord>;
}

export interface SaveOutcome<Fields, StoredRecord> {
  /** The record as the server now has it. */
  record: StoredRecord;
  /** Fields that the owner and someone else both changed. If there are any, nothing was saved. */
  conflictingNames: (keyof Fields)[];
}

/**
 * Sends the fields that differ from `baseRecord`. After a version conflict it reloads the record
 * and saves again, unless one of those same fields has changed on the server.
 */
export async function saveChangedFields<
  Fields extends object,
  StoredRecord extends VersionedRecord<Fields>,
>(
  endpoint: RecordEndpoint<Fields, StoredRecord>,
  baseRecord: StoredRecord,
  fields: Fields,
): Promise<SaveOutcome<Fields, StoredRecord>> {
  const changedNames = (Object.keys(fields) as (keyof Fields)[]).filter(
    (name) => !isEqual(fields[name], baseRecord[name]),
  );
  if (changedNames.length === 0) return { record: baseRecord, conflictingNames: [] };
  const changes = Object.fromEntries(
    changedNames.map((name) => [name, fields[name]]),
  ) as Partial<Fields>;

  try {
    return {
      record: await endpoint.updateRecord({ ...changes, version: baseRecord.version }),
      conflictingNames: [],
    };
  } catch (error) {
    if (!isApiError(error, 'version_conflict')) throw error;
  }

  const latestRecord = await endpoint.fetchRecord();
  const conflictingNames = changedNames.filter(
    (name) =>
      !isEqual(latestRecord[name], baseRecord[name]) && !isEqual(latestRecord[name], fields[name]),
  );
  if (conflictingNames.length > 0) return { record: latestRecord, conflictingNames };
  return {
    record: await endpoint.updateRecord({ ...changes, version: latestRecord.version }),
    conflictingNames,
  };
}
