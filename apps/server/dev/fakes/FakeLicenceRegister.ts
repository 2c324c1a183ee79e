import type { LicenceRegister, RegisterRecord } from '../../src/checks/LicenceRegister.ts';

const UNAVAILABLE_NUMBER = '1000000004';

const RECORD_BY_NUMBER: Record<string, RegisterRecord> = {
  '1234567893': { status: 'active', firstName: 'DANA', lastName: 'REYES' },
  '1111111112': { status: 'organisation', name: 'EXAMPLE FAMILY CLINIC LLC' },
  '1999999984': { status: 'deactivated' },
};

/** Stands in for the NPI registry with invented records, one for each kind of result. */
export class FakeLicenceRegister implements LicenceRegister {
  isUnavailable = false;
  readonly requestedNumbers: string[] = [];

  fetchRecord(number: string): Promise<RegisterRecord> {
    this.requestedNumbers.push(number);
    if (this.isUnavailable || number === UNAVAILABLE_NUMBER) {
      return Promise.reject(new Error('FakeLicenceRegister is simulating an outage'));
    }
    return Promise.resolve(RECORD_BY_NUMBER[number] ?? { status: 'not_found' });
  }
}
