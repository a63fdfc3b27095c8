import {readFileSync} from 'node:fs';
import path from 'node:path';
import {assets as fontPaths} from '../../react-native.config';

const buildScript = readFileSync('android/app/build.gradle', 'utf8');

test('only the release key can sign a release build', () => {
  expect(buildScript.match(/\bsigningConfig\b.*/g)).toEqual([
    'signingConfig = signingConfigs.findByName("release")',
  ]);
});

test.each(['storePassword', 'keyAlias', 'keyPassword'])(
  '%s comes from the environment',
  propertyName => {
    expect(buildScript).toContain(`${propertyName} = requireSigningVariable(`);
  },
);

test("the animated image decoders match React Native's Fresco version", () => {
  const versionCatalog = readFileSync(
    'node_modules/react-native/gradle/libs.versions.toml',
    'utf8',
  );
  const [, expectedVersion] = versionCatalog.match(/^fresco = "(.+)"/m);

  expect(buildScript).toContain(`def frescoVersion = "${expectedVersion}"`);
});

test.each(fontPaths)('the linked copy of %s is current', fontPath => {
  const linkedFont = readFileSync(
    `android/app/src/main/assets/fonts/${path.basename(fontPath)}`,
  );

  expect(linkedFont.equals(readFileSync(fontPath))).toBe(true);
});
