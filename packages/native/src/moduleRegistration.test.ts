import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import packageManifest from '../package.json';

const ANDROID_PACKAGE_PATH =
  '../android/src/main/java/com/privateshop/modules/ShopNativePackage.kt';
const IOS_ONLY_MODULE_NAMES = ['TextRecognizer'];

// An unregistered module compiles, and fails only when the app first uses it.
const moduleNames = readdirSync(import.meta.dirname).flatMap(
  (fileName) => /^Native(\w+)\.ts$/.exec(fileName)?.[1] ?? [],
);
const androidModuleNames = moduleNames.filter((name) => !IOS_ONLY_MODULE_NAMES.includes(name));

test.each(moduleNames)('registers %s on iOS', (name) => {
  expect(packageManifest.codegenConfig.ios.modulesProvider).toHaveProperty(`Shop${name}`);
});

test.each(androidModuleNames)('registers %s on Android', (name) => {
  const source = readFileSync(path.join(import.meta.dirname, ANDROID_PACKAGE_PATH), 'utf8');

  expect(source).toContain(`Native${name}Spec.NAME to ::${name}Module`);
});
