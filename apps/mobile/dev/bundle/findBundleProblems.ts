import type { ReleaseBundle } from './buildReleaseBundle.ts';

const BYTECODE_LIMIT_BYTES = 7_000_000;
const ENTRY_PATH = 'apps/mobile/index.js';

const FORBIDDEN_MODULE_PATTERNS = [
  /^apps\/mobile\/(dev|test|e2e)\//,
  /^apps\/server\//,
  /^packages\/shop-client\/src\/node\//,
  /\.test\.tsx?$/,
  /node_modules\/(react-native-web|react-dom|@testing-library|fast-check|tesseract\.js)\//,
];

/** Returns the reasons why `bundle` must not be released. */
export function findBundleProblems({ bytecodeSizeBytes, modulePaths }: ReleaseBundle): string[] {
  const problems = modulePaths
    .filter((modulePath) => FORBIDDEN_MODULE_PATTERNS.some((pattern) => pattern.test(modulePath)))
    .map((modulePath) => `Dev, test or Node module is bundled: path=${modulePath}`);
  // If the source map had another root, the patterns would match nothing.
  if (!modulePaths.includes(ENTRY_PATH)) problems.push(`Entry is missing: path=${ENTRY_PATH}`);
  if (bytecodeSizeBytes >= BYTECODE_LIMIT_BYTES) {
    problems.push(
      `Bytecode is too large: sizeBytes=${bytecodeSizeBytes}, limitBytes=${BYTECODE_LIMIT_BYTES}`,
    );
  }
  return problems;
}
