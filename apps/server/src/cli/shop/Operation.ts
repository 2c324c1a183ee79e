import type { HttpClient } from '@shop/client';
import type { z } from 'zod';
import { createAgentClient, translateClientError } from './agentClient.ts';
import { parseInput } from './parseInput.ts';

/** One thing that an agent can do. It becomes both a CLI command and an MCP tool. */
export interface Operation {
  commandName: string;
  toolName: string;
  description: string;
  effect: 'read' | 'create' | 'update' | 'delete';
  inputSchema: z.ZodObject;
  outputSchema: z.ZodObject;
  /** Throws every expected failure as a `CommandError`. */
  run(input: unknown): Promise<{ output: Record<string, unknown>; formatText: () => string }>;
}

interface OperationDefinition<Input extends z.ZodObject, Output extends z.ZodObject> extends Omit<
  Operation,
  'run'
> {
  inputSchema: Input;
  outputSchema: Output;
  sendRequests: (http: HttpClient, input: z.output<Input>) => Promise<unknown>;
  formatText: (output: z.output<Output>) => string;
}

export function defineOperation<Input extends z.ZodObject, Output extends z.ZodObject>({
  sendRequests,
  formatText,
  ...definition
}: OperationDefinition<Input, Output>): Operation {
  return {
    ...definition,
    async run(input) {
      const parsedInput = parseInput(definition.inputSchema, input);
      const response = await sendRequests(createAgentClient(), parsedInput).catch(
        translateClientError,
      );
      const output = definition.outputSchema.parse(response);
      return { output, formatText: () => formatText(output) };
    },
  };
}
