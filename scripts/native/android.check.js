const assert = require('node:assert/strict');
const { existsSync, readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { describe, test } = require('node:test');

const { version } = require('../../app.json');
const { readXmlElements } = require('./xml');

const MAIN_DIRECTORY = 'android/app/src/main';
const MAIN_MANIFEST = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';
const SOURCE_DIRECTORIES = [
  `${MAIN_DIRECTORY}/java`,
  'node_modules/react-native-video/android/src/main/java',
];
const RESOURCE_REFERENCE_PATTERN =
  /^@(color|drawable|mipmap|string|style|xml)\/(?!abc_)/;

const resourcePaths = readdirSync(`${MAIN_DIRECTORY}/res`, { recursive: true })
  .filter(filePath => path.extname(filePath) !== '')
  .map(filePath => path.join(MAIN_DIRECTORY, 'res', filePath));

const listDefinedResources = () =>
  resourcePaths.flatMap(filePath => {
    const [type] = path.basename(path.dirname(filePath)).split('-');
    return type === 'values'
      ? readXmlElements(filePath).map(
          element => `@${element.tagName}/${element.getAttribute('name')}`,
        )
      : [`@${type}/${path.parse(filePath).name}`];
  });

/** Skips the abc_ drawables, which AppCompat defines. */
const listReferencedResources = () =>
  [
    MAIN_MANIFEST,
    ...resourcePaths.filter(filePath => filePath.endsWith('.xml')),
  ]
    .flatMap(filePath => readXmlElements(filePath))
    .flatMap(element => [
      element.textContent,
      ...Array.from(element.attributes, ({ value }) => value),
    ])
    .filter(value => RESOURCE_REFERENCE_PATTERN.test(value));

const listPermissions = (manifestPath, mergeRule) =>
  readXmlElements(manifestPath, 'uses-permission')
    .filter(element => element.getAttribute('tools:node') === mergeRule)
    .map(element =>
      element.getAttribute('android:name').replace('android.permission.', ''),
    );

describe('Android project', () => {
  test('every referenced resource exists', () => {
    const definedResources = listDefinedResources();

    const missingResources = listReferencedResources().filter(
      name => !definedResources.includes(name),
    );

    assert.deepEqual(missingResources, []);
  });

  test('every class in the manifest has a source file', () => {
    const classPaths = ['application', 'activity', 'service']
      .flatMap(tagName => readXmlElements(MAIN_MANIFEST, tagName))
      .map(element =>
        element.getAttribute('android:name').replace(/^\./, 'app.pulsemark.'),
      )
      .map(className => `${className.replaceAll('.', '/')}.kt`);

    const missingPaths = classPaths.filter(classPath =>
      SOURCE_DIRECTORIES.every(
        directory => !existsSync(`${directory}/${classPath}`),
      ),
    );

    assert.deepEqual(missingPaths, []);
  });

  test('a release declares the expected permissions, without INTERNET', () => {
    const removedPermissions = listPermissions(RELEASE_MANIFEST, 'remove');

    const permissions = listPermissions(MAIN_MANIFEST, null).filter(
      name => !removedPermissions.includes(name),
    );

    assert.deepEqual(permissions, [
      'ACCESS_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'POST_NOTIFICATIONS',
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  test('the database is excluded from backup and device transfer', () => {
    const sectionNames = readXmlElements(
      `${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`,
      'exclude',
    )
      .filter(element => element.getAttribute('domain') === 'database')
      .map(element => element.parentNode.tagName);

    assert.deepEqual(sectionNames, ['cloud-backup', 'device-transfer']);
  });

  test('the font assets equal the fonts in src/assets', () => {
    const differingNames = readdirSync('src/assets/fonts')
      .filter(name => name.endsWith('.ttf'))
      .filter(
        name =>
          !readFileSync(`src/assets/fonts/${name}`).equals(
            readFileSync(`${MAIN_DIRECTORY}/assets/fonts/${name}`),
          ),
      );

    assert.deepEqual(differingNames, []);
  });

  test('versionName equals the version in app.json', () => {
    const buildScript = readFileSync('android/app/build.gradle', 'utf8');

    assert.equal(/versionName "(.*)"/.exec(buildScript)[1], version);
  });
});
