import type { CommitImportInput, ImportResult } from '@shop/core/api/import';
import type { HttpClient } from '../HttpClient.ts';

// The largest import is a request of tens of megabytes.
const COMMIT_TIMEOUT_MS = 60_000;

export interface ImportResource {
  commitImport(input: CommitImportInput): Promise<ImportResult>;
}

export function createImportResource(http: HttpClient): ImportResource {
  return { commitImport: (input) => http.post('/import/commit', input, COMMIT_TIMEOUT_MS) };
}
