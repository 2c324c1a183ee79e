import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { resolvePackageFile, runReactNativeCli } from './runReactNativeCli.ts';

const HERMESC_PATH_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'hermesc/osx-bin/hermesc',
  linux: 'hermesc/linux64-bin/hermesc',
  win32: 'hermesc/win64-bin/hermesc.exe',
};

// -output-source-map moves the debug information out of the bytecode.
const HERMESC_FLAGS = ['-emit-binary', '-O', '-output-source-map', '-w'];

interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

export interface ReleaseBundle {
  bytecodeSizeBytes: number;
  /** The bundled modules, relative to the repository root and with forward slashes. */
  modulePaths: string[];
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hermescPath = HERMESC_PATH_BY_HOST[process.platform];
  if (!hermescPath) throw new Error(`hermesc is unavailable: platform=${process.platform}`);
  const compilerArguments = [...HERMESC_FLAGS, '-out', bytecodePath, bundlePath];
  execFileSync(resolvePackageFile('hermes-compiler', hermescPath), compilerArguments);
}

function readModulePaths(sourceMapPath: string): string[] {
  const { sections } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as IndexSourceMap;
  return sections
    .flatMap((section) => section.map.sources)
    .map((source) => path.relative('../..', source).replaceAll(path.sep, '/'));
}

/** Runs Metro and `hermesc` with the options of the Xcode and Gradle release builds. */
export function buildReleaseBundle(platform: string, outputDirectory: string): ReleaseBundle {
  const bundlePath = path.join(outputDirectory, `${platform}.jsbundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);
  runReactNativeCli(
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(outputDirectory, platform)}`,
  );
  compileBytecode(bundlePath, bytecodePath);
  return {
    bytecodeSizeBytes: statSync(bytecodePath).size,
    modulePaths: readModulePaths(sourceMapPath),
  };
}
