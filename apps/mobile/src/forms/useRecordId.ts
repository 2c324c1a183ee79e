import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

/** Returns the record's id. A new record keeps one id across attempts, so a retry makes no duplicate. */
export function useRecordId(record: { id: string } | null): string {
  const [newId] = useState(() => createUuid());
  return record?.id ?? newId;
}
