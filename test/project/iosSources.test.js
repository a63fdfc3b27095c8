import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

// A function or method: from a signature in column 0 to a brace in column 0.
const DEFINITION_PATTERN = /^[-+\w][^;{}]*\{$.*?^\}/gms;
const METHOD_NAME_PATTERN = /^[-+] \([^)]*\)(\w+)/;
const FUNCTION_NAME_PATTERN = /(\w+)\(/;
const NETWORK_ACCESS_PATTERN =
  /networkAccessAllowed\s*[=:](?!\s*(NO|false)\b)/i;

/** Returns the native sources under `directory`, without comments. */
const readSources = directory =>
  readdirSync(path.join(PROJECT_DIRECTORY, directory), {recursive: true})
    .filter(filePath => /\.(m|mm|swift)$/.test(filePath))
    .map(filePath => ({
      fileName: path.basename(filePath),
      code: readFileSync(
        path.join(PROJECT_DIRECTORY, directory, filePath),
        'utf8',
      ).replace(/^\s*\/\/.*$/gm, ''),
    }));

const appSources = readSources('ios/Peekahoo');

const findFileNames = (pattern, sources = appSources) =>
  sources.filter(({code}) => pattern.test(code)).map(({fileName}) => fileName);

const getDefinitionName = definition =>
  (definition.match(METHOD_NAME_PATTERN) ??
    definition.match(FUNCTION_NAME_PATTERN))[1];

/** Returns the names of the app's functions and methods whose body matches. */
const findFunctionNames = pattern =>
  appSources
    .flatMap(({code}) => code.match(DEFINITION_PATTERN) ?? [])
    .filter(definition =>
      pattern.test(definition.slice(definition.indexOf('{'))),
    )
    .map(getDefinitionName);

describe('hidden, trashed and edited assets', () => {
  test('only PKHAssetQuery fetches assets', () => {
    expect(findFileNames(/PHAsset[ .]fetch/)).toEqual(['PKHAssetQuery.m']);
  });

  test('no asset fetch omits the fetch options', () => {
    expect(findFileNames(/PHAsset fetch[^;]*options:nil/i)).toEqual([]);
  });

  test('one method creates all fetch options', () => {
    expect(findFunctionNames(/PHFetchOptions (alloc|new)/)).toEqual([
      'createOptionsWithSourceTypes',
    ]);
  });

  test('the fetch options exclude hidden assets', () => {
    expect(
      findFunctionNames(/includeHiddenAssets = NO.*AND isHidden == NO/s),
    ).toEqual(['createOptionsWithSourceTypes']);
  });

  test('every album fetch passes through the allowlist', () => {
    const unfilteredFetchPattern =
      /(?<!PKHFilterAllowedAlbums\(\s*)\[PH(Asset)?Collection(List)? fetch/;

    expect(findFileNames(unfilteredFetchPattern)).toEqual([]);
  });

  test('the allowlist rejects an unlisted subtype, such as Recently Deleted', () => {
    expect(
      findFunctionNames(/assetCollectionSubtype.*default:\s*return NO;/s),
    ).toEqual(['PKHIsAlbumAllowed']);
  });

  test('the Hidden album is not on the allowlist', () => {
    expect(findFileNames(/SmartAlbumAllHidden/i)).toEqual([]);
  });

  test('no request reads the unedited version of an asset', () => {
    expect(
      findFileNames(/Version(Original|Unadjusted)|PHAssetResource/),
    ).toEqual([]);
  });
});

describe('network access', () => {
  test('exactly one function allows PhotoKit to use the network', () => {
    expect(findFunctionNames(NETWORK_ACCESS_PATTERN)).toEqual([
      'PKHStartNetworkRequest',
    ]);
  });

  test.each([
    ['PKHStartNetworkRequest', 'startDownload'],
    ['startDownload', 'downloadAssetWithId'],
    ['downloadAssetWithId', 'resolveAsset'],
  ])('the only caller of %s is %s', (calleeName, expectedCallerName) => {
    expect(findFunctionNames(new RegExp(`\\b${calleeName}\\b`))).toEqual([
      expectedCallerName,
    ]);
  });

  test('no source opens a connection of its own', () => {
    expect(
      findFileNames(/URLSession|NSURLConnection|NWConnection|WKWebView/),
    ).toEqual([]);
  });

  test('the react-native-video patch is applied', () => {
    const assignments = readSources(
      'node_modules/react-native-video/ios',
    ).flatMap(({code}) => code.match(/\w*networkAccessAllowed.*/gi) ?? []);

    expect(assignments).toEqual(['isNetworkAccessAllowed = false']);
  });
});

describe('read-only media', () => {
  test('no source changes the photo library', () => {
    expect(
      findFileNames(
        /performChanges|PH\w+(Change|Creation)Request|ToSavedPhotosAlbum/,
      ),
    ).toEqual([]);
  });

  test('no source writes or deletes a file', () => {
    expect(
      findFileNames(/writeTo(File|URL)|write\(to|removeItem|ExportSession/),
    ).toEqual([]);
  });

  test('no source shares content', () => {
    expect(
      findFileNames(
        /UIActivityViewController|UIDocumentInteraction|UIPasteboard|UIDragInteraction/,
      ),
    ).toEqual([]);
  });
});
