import { readdirSync, readFileSync } from 'node:fs';
import { colors } from '@cleartide/core/tokens';
import { IS_BYTECODE_SUPPORTED, PLATFORMS, SERVER_URL } from './releaseSettings';

const APP_DIRECTORY = new URL('../../app/', import.meta.url);
const PRODUCT_SOURCE_PATTERN = /^\/(app\/(index\.ts$|src\/|assets\/)|core\/src\/)/;
const NATIVE_PACKAGES = [
  '@react-native-community/datetimepicker',
  'expo-file-system',
  'expo-image-picker',
  'expo-notifications',
  'expo-secure-store',
  'expo-sharing',
  'react-native-mmkv',
  'react-native-nitro-modules',
  'react-native-webview',
];

function readExportedFile(path) {
  return readFileSync(new URL(`dist/${path}`, APP_DIRECTORY));
}

describe.each(PLATFORMS)('the %s bundle', (platform) => {
  const { bundle: bundlePath, assets } = JSON.parse(readExportedFile('metadata.json')).fileMetadata[
    platform
  ];
  const bundle = readExportedFile(bundlePath);
  const { sources } = JSON.parse(readExportedFile(`${bundlePath}.map`));
  const projectSources = sources.filter(
    (path) => path.startsWith('/') && !path.includes('/node_modules/')
  );
  const hasPackage = (name) => sources.some((path) => path.includes(`/node_modules/${name}/`));

  test('holds nothing from dev, test, server or any other directory but app and core', () => {
    expect(projectSources).toContain('/app/index.ts');
    expect(projectSources.filter((path) => !PRODUCT_SOURCE_PATTERN.test(path))).toEqual([]);
  });

  test('holds no browser renderer', () => {
    expect(['react-native-web', 'react-dom'].filter(hasPackage)).toEqual([]);
  });

  test('holds every Expo adapter', () => {
    const adapterPaths = readdirSync(new URL('src/platform/expo', APP_DIRECTORY)).map(
      (name) => `/app/src/platform/expo/${name}`
    );
    expect(projectSources).toEqual(expect.arrayContaining(adapterPaths));
  });

  test('holds the native packages that the adapters call', () => {
    expect(NATIVE_PACKAGES.filter(hasPackage)).toEqual(NATIVE_PACKAGES);
  });

  test('holds the value of EXPO_PUBLIC_API_URL', () => {
    expect(bundle.includes(SERVER_URL)).toBe(true);
  });

  // Starting another Metro process during the export empties NativeWind's generated stylesheet.
  test('holds the compiled Tailwind styles', () => {
    const primaryAt20Percent = `${colors.primary}33`;
    expect(bundle.includes(primaryAt20Percent)).toBe(true);
  });

  test('ships the four font weights', () => {
    expect(assets.filter(({ ext }) => ext === 'otf')).toHaveLength(4);
  });

  (IS_BYTECODE_SUPPORTED ? test : test.skip)('is compiled by Hermes', () => {
    expect(bundlePath).toMatch(/\.hbc$/);
  });
});
