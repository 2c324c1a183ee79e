import { ApiError } from '@shop/client';
import type { Page } from '@shop/core/api/common';
import { useState } from 'react';
import type { QueryState } from '../connection/SessionCache.ts';

/**
 * Selects an editor's record from its list, so the editor opens at once, also offline. The data is
 * null for a new record. A record that leaves the list stays selected, which keeps the typed text.
 */
export function useEditedRecord<Item extends { id: string }>(
  listQuery: QueryState<Page<Item>>,
  recordId: string | undefined,
): QueryState<Item | null> {
  const listedRecord = listQuery.data?.items.find((item) => item.id === recordId);
  const [record, setRecord] = useState(listedRecord);
  if (listedRecord && listedRecord !== record) setRecord(listedRecord);

  if (recordId === undefined) return { data: null, error: null };
  if (listQuery.data && !record) {
    return {
      data: undefined,
      error: new ApiError(404, {
        code: 'not_found',
        message: `Record is not in its list: id=${recordId}`,
      }),
    };
  }
  return { data: record, error: listQuery.error };
}
