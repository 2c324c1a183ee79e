import { Command } from 'commander';
import { runCommand } from '../../runtime/runCommand.ts';
import { addOperationCommand, runOperation } from './operationCommands.ts';
import { importInputSchema, importOperation } from './operations/importOperation.ts';
import { OPERATION_GROUPS } from './operations/operationGroups.ts';
import { parseInput } from './parseInput.ts';

const HELP_FOOTER = `
Environment:
  SHOP_AGENT_TOKEN     the token from Shop > Settings > Agents in the owner's app
  SHOP_DATA_DIRECTORY  the server's data directory, if it is not the default

Changes to prices, payments, access and checks wait for the owner's approval.
Other edits apply at once and are logged.

Examples:
  shop products list
  shop products update <id> --price-minor 1500 --stock 12
  shop profile update --returns-policy "Return anything within 30 days."
  shop import prices.csv
  shop proposals get <id> --json`;

const program = new Command('shop')
  .description('Read and edit the shop as an AI agent.')
  .option('--json', 'print JSON instead of a table')
  .configureHelp({ showGlobalOptions: true })
  .addHelpText('after', HELP_FOOTER);

for (const { name, description, operations } of OPERATION_GROUPS) {
  const group = program.command(name).description(description);
  for (const operation of operations) addOperationCommand(group, operation);
}

// The price list parser and the MCP SDK are imported on demand, so that other commands start quickly.
addOperationCommand(program, importOperation)
  .summary('propose a CSV or JSON price list')
  .option('--dry-run', 'print the rows as JSON and save nothing; needs --currency, but no server')
  .action(async (file: string, { dryRun }: { dryRun?: true }, command: Command) => {
    if (!dryRun) return runOperation(importOperation, command);
    const { runImportDryRun } = await import('./runImportDryRun.ts');
    await runImportDryRun(parseInput(importInputSchema, { ...command.opts(), file }));
  });

program
  .command('mcp')
  .description('serve the same operations as MCP tools over stdio')
  .action(async () => {
    const { serveMcp } = await import('./serveMcp.ts');
    serveMcp();
  });

await runCommand(() => program.parseAsync());
