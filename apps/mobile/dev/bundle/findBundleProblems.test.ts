import { findBundleProblems } from './findBundleProblems.ts';

const VALID_BUNDLE = {
  bytecodeSizeBytes: 6_999_999,
  modulePaths: ['apps/mobile/index.js', 'node_modules/viem/actions/test/mine.js'],
};

test('accepts a bundle of app and library code below the size limit', () => {
  expect(findBundleProblems(VALID_BUNDLE)).toEqual([]);
});

test('refuses 7 MB of bytecode', () => {
  expect(findBundleProblems({ ...VALID_BUNDLE, bytecodeSizeBytes: 7_000_000 })).toEqual([
    'Bytecode is too large: sizeBytes=7000000, limitBytes=7000000',
  ]);
});

test.each([
  'apps/mobile/dev/fakes/FakeKeychain.ts',
  'apps/mobile/test/owner.ts',
  'apps/mobile/src/ui/layout.test.ts',
  'apps/server/src/createServer.ts',
  'packages/shop-client/src/node/PinnedAgent.ts',
  'node_modules/react-native-web/dist/index.js',
])('refuses the module %s', (modulePath) => {
  const modulePaths = [...VALID_BUNDLE.modulePaths, modulePath];

  expect(findBundleProblems({ ...VALID_BUNDLE, modulePaths })).toEqual([
    `Dev, test or Node module is bundled: path=${modulePath}`,
  ]);
});

test('refuses a module list without the entry', () => {
  expect(findBundleProblems({ ...VALID_BUNDLE, modulePaths: [] })).toEqual([
    'Entry is missing: path=apps/mobile/index.js',
  ]);
});
