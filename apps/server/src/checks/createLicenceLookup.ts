import type { LicenceLookup } from '@shop/core/api/approvals';
import { splitWords } from '@shop/core/text/normalizeText';
import { isSubset } from 'es-toolkit/array';
import type { RegisterRecord } from './LicenceRegister.ts';

/** A name matches when it holds the record's first and last names; titles and middle names are ignored. */
export function createLicenceLookup(record: RegisterRecord, submittedName: string): LicenceLookup {
  const { status } = record;
  if (status !== 'active') {
    return { matched: false, status, name: status === 'organisation' ? record.name : '' };
  }
  const name = `${record.firstName} ${record.lastName}`;
  const nameWords = splitWords(name);
  const matched = nameWords.length > 0 && isSubset(splitWords(submittedName), nameWords);
  return { matched, status, name };
}
