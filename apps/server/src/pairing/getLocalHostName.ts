import { spawnSync } from 'node:child_process';
import { hostname } from 'node:os';

const LOOPBACK_HOST_PATTERN = /^(localhost|127\.[\d.]+|::1)$/;

export interface LocalHostNameContext {
  /** The name that devices try when the server's IP address has changed. */
  localHostName?: string;
}

function getComputerName(): string {
  if (process.platform !== 'darwin') return hostname();
  // On macOS the host name can come from the router, and then differs from the Bonjour name.
  const result = spawnSync('/usr/sbin/scutil', ['--get', 'LocalHostName'], { encoding: 'utf8' });
  return result.status === 0 ? result.stdout.trim() : hostname();
}

/** Returns the computer's multicast DNS name, unless no other device can reach `bindHost`. */
export function getLocalHostName(
  bindHost: string,
  computerName = getComputerName(),
): string | undefined {
  const label = /^([\w-]{1,63})(\.|$)/.exec(computerName)?.[1];
  if (label === undefined || LOOPBACK_HOST_PATTERN.test(bindHost)) return undefined;
  return `${label.toLowerCase()}.local`;
}
