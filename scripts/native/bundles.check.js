const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const { readdirSync, rmSync, statSync } = require('node:fs');
const { before, describe, test } = require('node:test');

const { dependencies } = require('../../package.json');
const {
  buildBundle,
  OUTPUT_DIRECTORY,
  PLATFORMS,
  runNodeScript,
  runReactNativeCli,
} = require('./bundle');

const HERMESC_DIRECTORIES = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;
const PREVIEW_SOURCE_PATTERN =
  /^(dev|test|e2e|bench)\/|node_modules\/(react-native-web|react-dom)\//;

const nativePackageNames = Object.keys(dependencies).filter(
  name =>
    name !== 'react-native' &&
    readdirSync(`node_modules/${name}`).some(fileName =>
      fileName.endsWith('.podspec'),
    ),
);

for (const platform of PLATFORMS) {
  describe(`${platform} build`, () => {
    let bundle;
    before(() => {
      bundle = buildBundle(platform);
    });

    test('the release bundle contains the device services', () => {
      assert.ok(
        bundle.sourcePaths.includes('src/services/createDeviceServices.js'),
      );
    });

    test('the release bundle contains no preview or test code', () => {
      const previewPaths = bundle.sourcePaths.filter(path =>
        PREVIEW_SOURCE_PATTERN.test(path),
      );

      assert.deepEqual(previewPaths, []);
    });

    test('hermesc compiles the release bundle', () => {
      const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;

      execFileSync(HERMESC_PATH, [
        '-O',
        '-w',
        '-emit-binary',
        '-out',
        bytecodePath,
        bundle.bundlePath,
      ]);

      assert.ok(statSync(bytecodePath).size > 0);
    });

    test('every native dependency is autolinked', () => {
      const config = JSON.parse(runReactNativeCli(['config']));

      const unlinkedNames = nativePackageNames.filter(
        name => !config.dependencies[name]?.platforms[platform],
      );

      assert.deepEqual(unlinkedNames, []);
    });

    test('codegen generates the native module specifications', () => {
      const outputPath = `${OUTPUT_DIRECTORY}/codegen-${platform}`;
      rmSync(outputPath, { recursive: true, force: true });

      runNodeScript(
        'node_modules/react-native/scripts/generate-codegen-artifacts.js',
        [
          '--path=.',
          `--targetPlatform=${platform}`,
          `--outputPath=${outputPath}`,
        ],
      );

      assert.match(
        readdirSync(outputPath, { recursive: true }).join(),
        /AsyncStorage/,
      );
    });
  });
}
