const assert = require('node:assert/strict');
const { existsSync, readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { describe, test } = require('node:test');

const plist = require('plist');
const xcode = require('xcode');

const { version } = require('../../app.json');
const { readXmlElements } = require('./xml');

const APP_DIRECTORY = 'ios/Pulsemark';
const ASSET_CATALOG = `${APP_DIRECTORY}/Images.xcassets`;
// Its pod copies the fonts in this directory into the app.
const ICON_FONT_DIRECTORY =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts';

const readPlist = fileName =>
  plist.parse(readFileSync(`${APP_DIRECTORY}/${fileName}`, 'utf8'));

const stripQuotes = text => text.replaceAll('"', '');

const listMissingPaths = paths =>
  paths.filter(filePath => !existsSync(filePath));

const { objects } = xcode
  .project('ios/Pulsemark.xcodeproj/project.pbxproj')
  .parseSync().hash.project;

// The parser stores each comment as a string beside its object.
const listObjects = type =>
  Object.values(objects[type]).filter(value => typeof value === 'object');

const targetSettings = listObjects('XCBuildConfiguration')
  .map(configuration => configuration.buildSettings)
  .filter(settings => 'INFOPLIST_FILE' in settings);

const resourceNames = listObjects('PBXResourcesBuildPhase')
  .flatMap(phase => phase.files)
  .map(
    ({ value }) =>
      objects.PBXFileReference[objects.PBXBuildFile[value].fileRef],
  )
  .map(reference => path.basename(stripQuotes(reference.path)));

describe('iOS project', () => {
  test('every file reference exists, apart from those that CocoaPods generates', () => {
    const paths = listObjects('PBXFileReference')
      .filter(reference => stripQuotes(reference.sourceTree) === '<group>')
      .map(reference => `ios/${stripQuotes(reference.path)}`)
      .filter(filePath => !filePath.includes('Target Support Files'));

    assert.deepEqual(listMissingPaths(paths), []);
  });

  test('every file in the build settings exists', () => {
    const paths = targetSettings
      .flatMap(settings => [
        settings.INFOPLIST_FILE,
        settings.CODE_SIGN_ENTITLEMENTS,
      ])
      .map(filePath => `ios/${filePath}`);

    assert.deepEqual(listMissingPaths(paths), []);
  });

  test('every file that Info.plist names is copied into the app', () => {
    const { UIAppFonts, UILaunchStoryboardName } = readPlist('Info.plist');
    const copiedNames = [...resourceNames, ...readdirSync(ICON_FONT_DIRECTORY)];

    const missingNames = [
      ...UIAppFonts,
      `${UILaunchStoryboardName}.storyboard`,
    ].filter(name => !copiedNames.includes(name));

    assert.deepEqual(missingNames, []);
  });

  test('every image in the asset catalog exists', () => {
    const paths = readdirSync(ASSET_CATALOG)
      .filter(name => name.endsWith('set'))
      .flatMap(name => {
        const { images } = JSON.parse(
          readFileSync(`${ASSET_CATALOG}/${name}/Contents.json`, 'utf8'),
        );
        return images.map(
          image => `${ASSET_CATALOG}/${name}/${image.filename}`,
        );
      });

    assert.deepEqual(listMissingPaths(paths), []);
  });

  test('the image of the launch screen is in the asset catalog', () => {
    const paths = readXmlElements(
      `${APP_DIRECTORY}/LaunchScreen.storyboard`,
      'imageView',
    ).map(
      element => `${ASSET_CATALOG}/${element.getAttribute('image')}.imageset`,
    );

    assert.deepEqual(listMissingPaths(paths), []);
  });

  test('Info.plist enables background audio', () => {
    assert.deepEqual(readPlist('Info.plist').UIBackgroundModes, ['audio']);
  });

  test('the entitlements allow time-sensitive notifications', () => {
    assert.deepEqual(readPlist('Pulsemark.entitlements'), {
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  test('the privacy manifest is copied into the app', () => {
    assert.ok(resourceNames.includes('PrivacyInfo.xcprivacy'));
  });

  test('the privacy manifest declares no collected data', () => {
    assert.deepEqual(
      readPlist('PrivacyInfo.xcprivacy').NSPrivacyCollectedDataTypes,
      [],
    );
  });

  test('MARKETING_VERSION equals the version in app.json', () => {
    const versions = targetSettings.map(settings => settings.MARKETING_VERSION);

    assert.deepEqual(versions, [version, version]);
  });
});
