import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {dependencies} from '../../package.json';

const MAIN_DIRECTORY = 'android/app/src/main';
const WRITE_PERMISSIONS = [
  'WRITE_EXTERNAL_STORAGE',
  'MANAGE_EXTERNAL_STORAGE',
  'MANAGE_MEDIA',
];

const readXml = filePath =>
  readFileSync(filePath, 'utf8').replace(/<!--[^]*?-->/g, '');

/** The attributes of each element named `tagName`. */
const findElements = (xml, tagName) =>
  [...xml.matchAll(new RegExp(`<${tagName}\\s[^>]*>`, 'g'))].map(([tag]) =>
    Object.fromEntries(
      [...tag.matchAll(/([\w:]+)="([^"]*)"/g)].map(([, name, value]) => [
        name,
        value,
      ]),
    ),
  );

const listRequestedPermissions = xml =>
  findElements(xml, 'uses-permission')
    .filter(element => element['tools:node'] !== 'remove')
    .map(element => element['android:name'].replace('android.permission.', ''));

const listLibraryManifests = () =>
  Object.keys(dependencies)
    .map(packageName => `node_modules/${packageName}/android/src/main`)
    .filter(directory => existsSync(directory))
    .flatMap(directory =>
      readdirSync(directory)
        .filter(fileName => fileName.startsWith('AndroidManifest'))
        .map(fileName => `${directory}/${fileName}`),
    );

const manifest = readXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const [application] = findElements(manifest, 'application');

describe('app data is excluded from backups', () => {
  test('backup is disabled', () => {
    expect(application['android:allowBackup']).toBe('false');
  });

  test("the backup setting overrides a library's", () => {
    expect(application['tools:replace'].split(',')).toContain(
      'android:allowBackup',
    );
  });

  test('the manifest references the data extraction rules', () => {
    expect(application['android:dataExtractionRules']).toBe(
      '@xml/data_extraction_rules',
    );
  });

  test.each(['cloud-backup', 'device-transfer'])(
    '%s excludes each storage domain',
    sectionName => {
      const rules = readXml(
        `${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`,
      );
      const [section] = rules.match(
        new RegExp(`<${sectionName}>[^]*</${sectionName}>`),
      );
      const expectedExclusions = [
        'root',
        'file',
        'database',
        'sharedpref',
        'external',
      ].map(domain => ({domain, path: '.'}));

      expect(findElements(section, 'exclude')).toEqual(
        expect.arrayContaining(expectedExclusions),
      );
    },
  );
});

describe('media is read-only', () => {
  test('the app requests only network and read permissions', () => {
    expect(listRequestedPermissions(manifest)).toEqual([
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VIDEO',
      'READ_MEDIA_VISUAL_USER_SELECTED',
    ]);
  });

  test.each(WRITE_PERMISSIONS)('the manifest merger removes %s', permission => {
    expect(findElements(manifest, 'uses-permission')).toContainEqual({
      'android:name': `android.permission.${permission}`,
      'tools:node': 'remove',
    });
  });

  test('npm libraries request only network-state, biometric and vibration permissions', () => {
    const permissions = listLibraryManifests()
      .map(readXml)
      .flatMap(listRequestedPermissions);

    expect(new Set(permissions)).toEqual(
      new Set([
        'ACCESS_NETWORK_STATE',
        'ACCESS_WIFI_STATE',
        'USE_BIOMETRIC',
        'USE_FINGERPRINT',
        'VIBRATE',
      ]),
    );
  });

  test('no content provider is accessible to other apps', () => {
    const accessibleProviders = findElements(manifest, 'provider').filter(
      provider =>
        provider['android:exported'] !== 'false' ||
        provider['android:grantUriPermissions'] === 'true',
    );

    expect(accessibleProviders).toEqual([]);
  });
});
