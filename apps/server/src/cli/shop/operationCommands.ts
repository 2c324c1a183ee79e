import { Option, type Command } from 'commander';
import { kebabCase } from 'es-toolkit/string';
import type { z } from 'zod';
import { getOptionFormat } from './getOptionFormat.ts';
import type { Operation } from './Operation.ts';
import { formatJson } from './terminalText.ts';

/** An operation has at most one of these, which is its command's argument. */
const ARGUMENT_FIELDS = ['id', 'file'];

function createOption(field: string, schema: z.ZodType): Option {
  const { placeholder } = getOptionFormat(schema);
  const isRequired = !schema.safeParse(undefined).success;
  const description = `${isRequired ? 'Required. ' : ''}${schema.description ?? ''}`;
  const option = new Option(`--${kebabCase(field)} <${placeholder}>`, description.trim());
  return option.makeOptionMandatory(isRequired);
}

function readInput({ inputSchema }: Operation, command: Command): Record<string, unknown> {
  const entries = Object.entries<z.ZodType>(inputSchema.shape).flatMap(([field, schema]) => {
    const text: unknown = ARGUMENT_FIELDS.includes(field)
      ? command.args[0]
      : command.getOptionValue(field);
    return typeof text === 'string'
      ? [[field, getOptionFormat(schema).parseText(text)] as const]
      : [];
  });
  return Object.fromEntries(entries);
}

export async function runOperation(operation: Operation, command: Command): Promise<void> {
  const { output, formatText } = await operation.run(readInput(operation, command));
  console.log(command.optsWithGlobals().json ? formatJson(output) : formatText());
}

/** Adds a command with an argument or an option for each field of the operation's input. */
export function addOperationCommand(parent: Command, operation: Operation): Command {
  const command = parent.command(operation.commandName).description(operation.description);
  for (const [field, schema] of Object.entries<z.ZodType>(operation.inputSchema.shape)) {
    if (ARGUMENT_FIELDS.includes(field)) command.argument(`<${field}>`, schema.description);
    else command.addOption(createOption(field, schema));
  }
  return command.action(() => runOperation(operation, command));
}
