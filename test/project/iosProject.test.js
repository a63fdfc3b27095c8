import {readFileSync} from 'node:fs';
import path from 'node:path';
import reactNativeConfig from '../../react-native.config';

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const EXPECTED_PERMISSION_KEYS = [
  'NSFaceIDUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const readBytes = relativePath =>
  readFileSync(path.join(__dirname, '../../ios', relativePath));

const readText = relativePath => readBytes(relativePath).toString('utf8');

const infoPlist = readText('Peekahoo/Info.plist');
const xcodeProject = readText('Peekahoo.xcodeproj/project.pbxproj');

const isInfoPlistFlagSet = key =>
  new RegExp(`<key>${key}</key>\\s*<true/>`).test(infoPlist);

const findPermissionKeys = text => text.match(/NS\w+UsageDescription/g);

describe('permissions', () => {
  test('the automatic alert for limited access is off', () => {
    expect(
      isInfoPlistFlagSet('PHPhotoLibraryPreventAutomaticLimitedAccessAlert'),
    ).toBe(true);
  });

  test('only Face ID and the photo library are declared', () => {
    expect(findPermissionKeys(infoPlist)).toEqual(EXPECTED_PERMISSION_KEYS);
  });

  test.each(['en', 'de'])('every permission has a text in %s', language => {
    const strings = readText(`Peekahoo/${language}.lproj/InfoPlist.strings`);

    expect(findPermissionKeys(strings)).toEqual(EXPECTED_PERMISSION_KEYS);
  });

  test('no background mode allows playback outside the app', () => {
    expect(infoPlist).not.toContain('UIBackgroundModes');
  });
});

describe('backups', () => {
  test('AsyncStorage excludes its directory', () => {
    expect(isInfoPlistFlagSet('RCTAsyncStorageExcludeFromBackup')).toBe(true);
  });

  test('Application Support is excluded at launch', () => {
    expect(readText('Peekahoo/AppDelegate.swift')).toMatch(
      /^\s*excludeAppDataFromBackup\(\)$/m,
    );
    expect(readText('Peekahoo/BackupExclusion.swift')).toMatch(
      /\.applicationSupportDirectory.*isExcludedFromBackup = true/s,
    );
  });
});

describe('release build', () => {
  test('the signing team is read from the environment', () => {
    const teamSettings = new Set(xcodeProject.match(/DEVELOPMENT_TEAM = .*/g));

    expect([...teamSettings]).toEqual([
      'DEVELOPMENT_TEAM = "$(PEEKAHOO_APPLE_TEAM_ID)";',
    ]);
  });

  test('the app icon has no alpha channel', () => {
    const icon = readBytes(
      'Peekahoo/Images.xcassets/AppIcon.appiconset/AppIcon.png',
    );

    expect(icon[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
  });

  test('the privacy manifest is bundled', () => {
    expect(xcodeProject).toContain('/* PrivacyInfo.xcprivacy in Resources */,');
  });

  test.each(reactNativeConfig.assets.map(asset => path.basename(asset)))(
    'the font %s is linked',
    fileName => {
      expect(infoPlist).toContain(`<string>${fileName}</string>`);
      expect(xcodeProject).toContain(`/* ${fileName} in Resources */,`);
    },
  );
});
