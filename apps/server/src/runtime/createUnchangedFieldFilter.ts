import { omitBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { assertCurrentVersion } from './errors.ts';

const updateRequestSchema = z.object({
  params: z.object({ id: z.string().default('') }),
  body: z.looseObject({ version: z.int() }),
});

type UpdateRequest = Pick<FastifyRequest, 'principal' | 'params' | 'body'>;
type VersionedRecord = Record<string, unknown> & { version: number };

/**
 * Returns a `preValidation` hook that removes the fields that an update leaves unchanged. A client
 * can then send back a whole record, and a change to a read-only field is still refused.
 */
export function createUnchangedFieldFilter(
  getRecord: (id: string) => VersionedRecord,
): (request: UpdateRequest, reply: unknown, done: () => void) => void {
  return (request, _reply, done) => {
    const update = updateRequestSchema.safeParse(request).data;
    // For an agent, the comparison would reveal fields that are withheld from it.
    if (update && request.principal.kind === 'device') {
      const { version, ...fields } = getRecord(update.params.id);
      assertCurrentVersion('record', version, update.body.version);
      request.body = omitBy(update.body, (value, field) => isEqual(value, fields[field]));
    }
    done();
  };
}
