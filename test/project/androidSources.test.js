import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY = 'android/app/src/main/java';
const COMMENT = /^\s*\/\/.*|\/\*[^]*?\*\//gm;

const codeByFileName = Object.fromEntries(
  readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .filter(filePath => /\.(kt|java)$/.test(filePath))
    .map(filePath => [
      path.basename(filePath),
      readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8').replace(
        COMMENT,
        '',
      ),
    ]),
);

/** One file name for each match of the global `pattern`. */
const findMatches = pattern =>
  Object.entries(codeByFileName).flatMap(([fileName, code]) =>
    [...code.matchAll(pattern)].map(() => fileName),
  );

describe('hidden and trashed items appear nowhere', () => {
  const mediaTableCode = codeByFileName['MediaTable.kt'];

  test('items, covers and counts share one MediaStore query', () => {
    expect(findMatches(/\.query\(/g)).toEqual(['MediaTable.kt']);
  });

  test('the query selects by media type, which hidden files lack', () => {
    expect(mediaTableCode).toContain('buildInCondition(Columns.MEDIA_TYPE,');
  });

  test('the query excludes pending rows from API 29', () => {
    expect(mediaTableCode).toMatch(
      />= Build\.VERSION_CODES\.Q\) \{\s*conditions\.add\(.*IS_PENDING\} = 0"/,
    );
  });

  test('the query excludes trashed rows from API 30', () => {
    expect(mediaTableCode).toMatch(
      />= Build\.VERSION_CODES\.R\) \{\s*conditions\.add\(.*IS_TRASHED\} = 0"/,
    );
  });

  test('no source opts in to pending or trashed rows', () => {
    expect(findMatches(/includePending|MATCH_(PENDING|TRASHED)/gi)).toEqual([]);
  });
});

describe('an edited photo shows its edited version', () => {
  test.each(['uri', 'thumbnailUri'])(
    '%s is versioned, so an edit misses the image cache',
    fieldName => {
      expect(codeByFileName['MediaRow.kt']).toContain(
        ` ${fieldName} = appendVersion(`,
      );
    },
  );
});

describe('media is read-only', () => {
  test('the content resolver is used only to read and observe', () => {
    const methodNames = Object.values(codeByFileName)
      .join('\n')
      .match(/(?<=contentResolver\s*\.)\w+/g);

    expect(new Set(methodNames)).toEqual(
      new Set([
        'openInputStream',
        'query',
        'registerContentObserver',
        'unregisterContentObserver',
      ]),
    );
  });

  test('no source inserts, updates or deletes', () => {
    expect(
      findMatches(/\.(insert|bulkInsert|update|delete|applyBatch)\(/g),
    ).toEqual([]);
  });

  test('no source asks the system to modify media', () => {
    expect(findMatches(/create(Write|Delete|Trash|Favorite)Request/g)).toEqual(
      [],
    );
  });

  test('no source accesses a file by path', () => {
    expect(
      findMatches(
        /java\.io\.(File|RandomAccessFile)\b|java\.nio\.file|\.DATA\b/g,
      ),
    ).toEqual([]);
  });

  test('no source passes data to another app', () => {
    expect(
      findMatches(
        /\bIntent\b|ShareCompat|ClipboardManager|grantUriPermission/g,
      ),
    ).toEqual([]);
  });
});

describe('the app switcher shows no media', () => {
  test('the activity disables its screenshot from API 33', () => {
    expect(codeByFileName['MainActivity.kt']).toMatch(
      />= Build\.VERSION_CODES\.TIRAMISU\) \{\s*setRecentsScreenshotEnabled\(false\)/,
    );
  });
});

describe('type names resolve', () => {
  const IMPLICIT_TYPE_NAMES = `
    Array Boolean BuildConfig Collection Double Exception HashMap
    IllegalArgumentException Int IntArray LinkedHashSet List Long LongArray Map
    Nothing Number Runnable RuntimeException Set String Suppress Unit
    UnsupportedOperationException Volatile
  `.match(/\w+/g);
  const declaredNames = Object.values(codeByFileName)
    .join('\n')
    .match(/(?<=\b(class|object) )\w+/g);

  test.each(Object.keys(codeByFileName))(
    '%s imports every library type that it names',
    fileName => {
      const code = codeByFileName[fileName].replace(/"[^"\n]*"/g, '');
      const knownNames = [
        ...IMPLICIT_TYPE_NAMES,
        ...declaredNames,
        ...(code.match(/(?<=^import .*\.)\w+$/gm) ?? []),
      ];
      const usedNames = code.match(/(?<![.\w])[A-Z][a-z]\w*/g);

      expect(usedNames.filter(name => !knownNames.includes(name))).toEqual([]);
    },
  );
});
