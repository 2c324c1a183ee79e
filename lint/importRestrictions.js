import { TEST_FILES } from './testFiles.js';

/** A server module may import only from the layers before its own. */
const SERVER_LAYERS = [
  ['runtime'],
  ['db'],
  ['files'],
  ['messaging'],
  ['profile', 'pairing'],
  ['customers'],
  ['catalogue', 'access'],
  ['checks', 'documents', 'import'],
  ['orders'],
  ['payments'],
  ['shop'],
  ['chat', 'agents', 'backup'],
  ['approvals', 'inbox', 'accounts', 'exports'],
  ['home', 'status'],
  ['alerts'],
  ['http', 'adapters'],
  ['cli'],
];

const DEVICE_LIBRARIES = [
  '@shop/native',
  '@react-native-ai/*',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/datetimepicker',
  '@react-native-documents/*',
  'react-native-camera-kit',
  'react-native-file-access',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-permissions',
  'react-native-share',
];

const devCodePattern = {
  regex: '^\\..*/(dev|test|e2e)/',
  message: 'Source must not import dev or test code.',
};
const deviceLibraryPattern = {
  group: DEVICE_LIBRARIES,
  message: 'Import device libraries only in src/platform/native.',
};
const phonePatterns = [
  devCodePattern,
  { regex: '^node:|^@shop/client/node$', message: 'The phone has no Node modules.' },
  {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>; the index bundles every icon.',
  },
  { regex: '^viem/chains$', message: 'viem/chains breaks Metro.' },
];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

function restrictServerModule(moduleName, layerIndex) {
  const forbiddenNames = SERVER_LAYERS.slice(layerIndex)
    .flat()
    .filter((name) => name !== moduleName);
  return forbiddenNames.map((name) => ({
    target: `./apps/server/src/${moduleName}`,
    from: `./apps/server/src/${name}`,
    message: `${moduleName} may import only from earlier layers.`,
  }));
}

const serverZones = SERVER_LAYERS.flatMap((layer, layerIndex) =>
  layer.flatMap((name) => restrictServerModule(name, layerIndex)),
);

export const importRestrictions = [
  restrictImports(['apps/server/src/**', 'packages/*/src/**'], [devCodePattern]),
  restrictImports(
    ['apps/mobile/src/**', 'packages/core/src/**'],
    [...phonePatterns, deviceLibraryPattern],
  ),
  restrictImports(['apps/mobile/src/platform/native/**'], phonePatterns),
  {
    files: ['apps/server/src/**'],
    ignores: TEST_FILES,
    rules: { 'import-x/no-restricted-paths': ['error', { zones: serverZones }] },
  },
  {
    files: ['apps/mobile/**'],
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: './apps/mobile',
              from: './apps/server',
              message: 'Spawn the server instead of importing it.',
            },
          ],
        },
      ],
    },
  },
];
