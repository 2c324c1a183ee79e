import type { Config } from '../../../runtime/loadConfig.ts';
import { diagnoseModel } from './diagnoseModel.ts';
import { diagnosePort } from './diagnosePort.ts';
import { diagnoseShop } from './diagnoseShop.ts';
import { diagnoseSignalCli } from './diagnoseSignalCli.ts';
import type { Finding } from './Finding.ts';

function formatFinding({ subject, summary, remedy }: Finding): string {
  return remedy === undefined
    ? `ok       ${subject}: ${summary}`
    : `PROBLEM  ${subject}: ${summary}\n${remedy}`.replaceAll('\n', '\n         ');
}

/** Prints every finding, and sets exit code 1 when one is a problem. */
export async function runDiagnoseCommand(config: Config): Promise<void> {
  const findings = [
    ...(await diagnoseShop(config)),
    await diagnosePort(config),
    diagnoseSignalCli(config.signalCliCommand),
    await diagnoseModel(process.env),
  ];
  console.log(findings.map(formatFinding).join('\n'));
  if (findings.some(({ remedy }) => remedy !== undefined)) process.exitCode = 1;
}
