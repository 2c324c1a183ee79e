import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);

export function resolvePackageFile(packageName: string, filePath: string): string {
  return path.join(path.dirname(require.resolve(`${packageName}/package.json`)), filePath);
}

/** Returns the command's standard output, and throws when its exit code is not 0. */
export function runReactNativeCli(...cliArguments: string[]): string {
  const cliPath = resolvePackageFile('react-native', 'cli.js');
  return execFileSync(process.execPath, [cliPath, ...cliArguments], { encoding: 'utf8' });
}
