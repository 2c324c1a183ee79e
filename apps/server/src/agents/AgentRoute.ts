import { randomUUID } from 'node:crypto';
import type { EditResult } from '@shop/core/api/agentViews';
import type { z } from 'zod';
import type { ShopContext } from '../db/ShopContext.ts';
import type { FieldValues } from './fieldChanges.ts';
import { submitEdit, type EditRule } from './submitEdit.ts';

/** A request that the route's own schemas have validated. */
export interface AgentRequest {
  tokenId: string;
  /** The `:id` of the path; empty when it has none. */
  id: string;
  /** The query of a GET request, or the JSON body of another. */
  input: FieldValues;
  /** The body of an upload. */
  file?: Buffer;
}

export interface AgentResponse {
  status: 200 | 202;
  body: unknown;
}

export interface AgentRoute {
  /** The keys that `input` may have. Any other key is refused. */
  inputFields: readonly string[];
  serve(context: ShopContext, request: AgentRequest): AgentResponse | Promise<AgentResponse>;
}

/** Answers with the fields of the handler's result that `viewSchema` names, and no others. */
export function allowView(
  viewSchema: z.ZodType,
  handleRequest: (context: ShopContext, request: AgentRequest) => unknown,
  inputFields: readonly string[] = [],
): AgentRoute {
  return {
    inputFields,
    serve: (context, request) => ({
      status: 200,
      body: viewSchema.parse(handleRequest(context, request)),
    }),
  };
}

export function createEditResponse(result: EditResult): AgentResponse {
  return { status: result.state === 'pending' ? 202 : 200, body: result };
}

export function allowEdit(rule: EditRule): AgentRoute {
  const { action, directFields = [], guardedFields = [] } = rule;
  return {
    inputFields: ['id', 'version', ...directFields, ...guardedFields],
    serve(context, { tokenId, id, input }) {
      const newId = typeof input.id === 'string' ? input.id : randomUUID();
      const recordId = action === 'create' ? newId : id;
      return createEditResponse(submitEdit(context, rule, { tokenId, recordId, input }));
    },
  };
}
