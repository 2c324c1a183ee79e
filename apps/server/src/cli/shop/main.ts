import { Command, Option } from 'commander';
import { runCommand } from '../../runtime/runCommand.ts';
import { runImportDryRun } from './runImportDryRun.ts';

const program = new Command('shop').description('The commands for AI agents and scripts.');

program
  .command('import')
  .description('read a CSV or JSON price list and print its rows as JSON')
  .argument('<file>', 'the price list')
  .requiredOption('--dry-run', 'save nothing; this needs no running server')
  .requiredOption('--currency <code>', 'the ISO 4217 currency of the prices, such as USD')
  .addOption(
    new Option('--decimal-mark <mark>', 'how to read a price such as 1.234').choices(['.', ',']),
  )
  .action(runImportDryRun);

await runCommand(() => program.parseAsync());
