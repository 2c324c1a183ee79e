import { Command } from 'commander';
import { loadConfig } from '../../runtime/loadConfig.ts';
import { runCommand } from '../../runtime/runCommand.ts';
import { runPairCommand } from './runPairCommand.ts';

const program = new Command('admin').description(
  'The owner’s commands. They work on the shop’s data directory.',
);

program
  .command('pair')
  .description('show a QR that pairs one more phone or tablet')
  .option('--host <host>', 'the address that the device should connect to')
  .action((options: { host?: string }) => runPairCommand(loadConfig(process.env), options.host));

await runCommand(() => program.parseAsync());
