import { mkdirSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { buildReleaseBundle } from './buildReleaseBundle.ts';
import { findBundleProblems } from './findBundleProblems.ts';
import { runReactNativeCli } from './runReactNativeCli.ts';

const OUTPUT_DIRECTORY = 'build/phone';

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<string, object | null> }>;
}

const { positionals } = parseArgs({ allowPositionals: true });
const platforms = positionals.length > 0 ? positionals : ['ios', 'android'];
const autolinking = JSON.parse(runReactNativeCli('config')) as AutolinkingConfig;
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const platform of platforms) {
  if (!autolinking.dependencies['@shop/native']?.platforms[platform]) {
    throw new Error(`Autolinking does not find @shop/native: platform=${platform}`);
  }
  runReactNativeCli(
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${OUTPUT_DIRECTORY}/codegen`,
  );

  const bundle = buildReleaseBundle(platform, OUTPUT_DIRECTORY);
  const sizeMegabytes = (bundle.bytecodeSizeBytes / 1_000_000).toFixed(2);
  console.log(`${platform}: ${sizeMegabytes} MB of bytecode, ${bundle.modulePaths.length} modules`);
  for (const problem of findBundleProblems(bundle)) {
    console.error(`${platform}: ${problem}`);
    process.exitCode = 1;
  }
}
