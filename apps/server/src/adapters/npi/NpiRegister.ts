import { z } from 'zod';
import type { LicenceRegister, RegisterRecord } from '../../checks/LicenceRegister.ts';
import { ServiceError } from '../../runtime/errors.ts';

export const NPI_REGISTRY_URL = 'https://npiregistry.cms.hhs.gov/api/';

// Below the app's 8-second request timeout, so that a retried lookup is answered in time.
const DEFAULT_TIMEOUT_MS = 6_000;
const DEACTIVATED_ERROR_NUMBER = 15;

const basicSchema = z.union([
  z.object({ status: z.string(), first_name: z.string(), last_name: z.string() }),
  z.object({ status: z.string(), organization_name: z.string() }),
]);

// The registry reports errors with HTTP 200, and has sent numbers both as strings and as numbers.
const replySchema = z.union([
  z.object({ results: z.array(z.object({ number: z.coerce.string(), basic: basicSchema })) }),
  z.object({ Errors: z.array(z.object({ number: z.coerce.number() })) }),
]);

function parseReply(body: string): z.infer<typeof replySchema> {
  try {
    return replySchema.parse(JSON.parse(body));
  } catch (cause) {
    throw new ServiceError(`Unrecognised NPI registry reply: length=${body.length}`, { cause });
  }
}

function createRecord(basic: z.infer<typeof basicSchema>): RegisterRecord {
  if (basic.status !== 'A') return { status: 'deactivated' };
  return 'organization_name' in basic
    ? { status: 'organisation', name: basic.organization_name }
    : { status: 'active', firstName: basic.first_name, lastName: basic.last_name };
}

/** The public US register of health providers (NPPES API 2.1). It is sent the number only. */
export class NpiRegister implements LicenceRegister {
  private readonly apiUrl: string;
  private readonly timeoutMs: number;

  constructor(apiUrl: string, timeoutMs = DEFAULT_TIMEOUT_MS) {
    this.apiUrl = apiUrl;
    this.timeoutMs = timeoutMs;
  }

  async fetchRecord(number: string): Promise<RegisterRecord> {
    const query = new URLSearchParams({ version: '2.1', number });
    const response = await fetch(`${this.apiUrl}?${query.toString()}`, {
      signal: AbortSignal.timeout(this.timeoutMs),
    });
    const body = await response.text();
    if (!response.ok) {
      throw new ServiceError(`NPI registry request failed: status=${response.status}`);
    }

    const reply = parseReply(body);
    if ('Errors' in reply) {
      const errorNumbers = reply.Errors.map((error) => error.number);
      if (errorNumbers.includes(DEACTIVATED_ERROR_NUMBER)) return { status: 'deactivated' };
      throw new ServiceError(
        `NPI registry rejected the query: errorNumbers=${errorNumbers.join(',')}`,
      );
    }
    const result = reply.results.find((candidate) => candidate.number === number);
    return result ? createRecord(result.basic) : { status: 'not_found' };
  }
}
