import { MIN_SIGNAL_CLI_VERSION } from '@shop/core/api/messenger';
import spawn from 'cross-spawn';
import { isBelowMinimumVersion } from '../../../adapters/signal/SignalCliSupervisor.ts';
import { MINUTE_MS } from '../../../runtime/Clock.ts';
import { hasErrorCode } from '../../../runtime/errors.ts';
import type { Finding } from './Finding.ts';

export function diagnoseSignalCli(command: string): Finding {
  const subject = 'signal-cli';
  const installRemedy = `Install signal-cli ${MIN_SIGNAL_CLI_VERSION} or newer`;
  const result = spawn.sync(command, ['--version'], { encoding: 'utf8', timeout: MINUTE_MS });
  if (hasErrorCode(result.error, 'ENOENT')) {
    const remedy = `${installRemedy}, or set SHOP_SIGNAL_CLI to its path.`;
    return { subject, summary: `"${command}" was not found`, remedy };
  }
  const version = result.status === 0 ? /\d+(\.\d+)+/.exec(result.stdout)?.[0] : undefined;
  if (version === undefined) {
    const remedy = `Run "${command} --version" to see why. It may need a newer Java.`;
    return { subject, summary: 'It does not start', remedy };
  }
  return isBelowMinimumVersion(version)
    ? { subject, summary: `Version ${version} is too old`, remedy: `${installRemedy}.` }
    : { subject, summary: `Version ${version}` };
}
