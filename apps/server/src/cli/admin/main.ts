import { Command } from 'commander';
import { loadConfig, type Config } from '../../runtime/loadConfig.ts';
import { runCommand } from '../../runtime/runCommand.ts';
import { resolveCallerPath } from '../resolveCallerPath.ts';
import { runBackupCommand, runShowRecoveryKeyCommand } from './backupCommands.ts';
import { runDiagnoseCommand } from './diagnose/runDiagnoseCommand.ts';
import { runRestoreCommand, runRestoreKeyCommand } from './restoreCommands.ts';
import { runPairCommand } from './runPairCommand.ts';

function createProgram(config: Config): Command {
  const program = new Command('admin').description(
    'The owner’s commands. They work on the shop’s data directory.',
  );

  program
    .command('pair')
    .description('show a QR that pairs one more phone or tablet')
    .option('--host <host>', 'the address that the device should connect to')
    .action((options: { host?: string }) => runPairCommand(config, options.host));

  program
    .command('backup')
    .description('write an encrypted backup now')
    .option('--directory <directory>', 'keep this and all later backups there', resolveCallerPath)
    .action((options: { directory?: string }) => runBackupCommand(config, options.directory));

  program
    .command('show-recovery-key')
    .description('print the key that a restore needs')
    .action(() => runShowRecoveryKeyCommand(config));

  program
    .command('restore')
    .description('restore a backup; asks for the recovery key')
    .argument('<backup-file>', 'a file that ends in .backup', resolveCallerPath)
    .option('--replace', 'set aside the shop and the key that are already here', false)
    .action((backupPath: string, options: { replace: boolean }) =>
      runRestoreCommand(config, backupPath, options.replace),
    );

  program
    .command('restore-key')
    .description('put back the key of a shop whose data is intact; asks for the recovery key')
    .action(() => runRestoreKeyCommand(config));

  program
    .command('diagnose')
    .description('check the key, certificate, port, signal-cli, model and backups')
    .action(() => runDiagnoseCommand(config));

  return program;
}

await runCommand(() => createProgram(loadConfig(process.env)).parseAsync());
