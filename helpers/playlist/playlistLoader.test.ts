import fc from 'fast-check';
import {ALL_ASSETS_QUERY} from '../../domain/media';
import {FakeClock} from '../../test/fakes/FakeClock';
import {FakeMediaLibrary} from '../../test/fakes/FakeMediaLibrary';
import {createAssets} from '../../test/fixtures/assets';
import {createPlaylistLoader} from './playlistLoader';

jest.useFakeTimers();

const [NEW_ASSET] = createAssets(1, () => ({id: 'new'}));

const runAction = async action => {
  action();
  await jest.advanceTimersByTimeAsync(0);
};

/** Opens a playlist that skips cloud-only items. */
const openPlaylist = async (assets, isRandom = false) => {
  const library = new FakeMediaLibrary(assets, new FakeClock());
  const loader = createPlaylistLoader(library, {
    query: ALL_ASSETS_QUERY,
    isRandom,
    isSkipped: item => item.isCloudOnly,
  });
  library.addChangeListener(loader.handleLibraryChange);
  await runAction(loader.open);

  return {
    library,
    loader,
    getIds: () => loader.getState().entries.map(entry => entry.item.id),
    loadThrough: index => runAction(() => loader.actions.loadThrough(index)),
  };
};

describe('paging', () => {
  test.each([false, true])(
    'open reads 4 of 10000 items when isRandom is %s',
    async isRandom => {
      const {library} = await openPlaylist(createAssets(10_000), isRandom);
      expect(library.readItemCount).toBe(4);
    },
  );

  test('loadThrough appends the items newest first', async () => {
    const assets = createAssets(30);
    const {getIds, loadThrough} = await openPlaylist(assets);
    await loadThrough(29);
    expect(getIds()).toEqual(assets.map(asset => asset.item.id));
  });

  test('open finds the item after 5000 skipped ones', async () => {
    const {getIds} = await openPlaylist(
      createAssets(5_001, index => ({isCloudOnly: index < 5_000})),
    );
    expect(getIds()).toEqual(['asset-5000']);
  });

  test('open completes without entries when every item is skipped', async () => {
    const {loader} = await openPlaylist(
      createAssets(300, () => ({isCloudOnly: true})),
    );
    expect(loader.getState()).toEqual({
      entries: [],
      status: 'ready',
      isComplete: true,
    });
  });

  test('each of two cycles holds every allowed item exactly once', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.boolean(), {maxLength: 80, size: 'max'}),
        fc.boolean(),
        async (cloudFlags, isRandom) => {
          const assets = createAssets(cloudFlags.length, index => ({
            isCloudOnly: cloudFlags[index],
          }));
          const expected = assets
            .filter(({item}) => !item.isCloudOnly)
            .map(({item}) => item.id)
            .sort();
          const {loader, getIds, loadThrough} = await openPlaylist(
            assets,
            isRandom,
          );
          await loadThrough(Infinity);
          await runAction(loader.actions.startNextCycle);

          expect(getIds().slice(0, expected.length).sort()).toEqual(expected);
          expect(getIds().slice(expected.length).sort()).toEqual(expected);
        },
      ),
      {seed: 1},
    );
  });
});

describe('failure', () => {
  test('a failed page keeps the loaded entries', async () => {
    const {library, loader, getIds, loadThrough} = await openPlaylist(
      createAssets(30),
    );
    library.state.queryOutcome = 'error';
    await loadThrough(29);
    expect(loader.getState().status).toBe('failed');
    expect(getIds()).toHaveLength(4);
  });

  test('retryLoad loses no item of a random order', async () => {
    const {library, loader, getIds, loadThrough} = await openPlaylist(
      createAssets(30),
      true,
    );
    library.state.queryOutcome = 'error';
    await loadThrough(29);
    library.state.queryOutcome = 'success';
    await runAction(loader.actions.retryLoad);
    expect(new Set(getIds()).size).toBe(30);
  });
});

describe('library change', () => {
  test.each([
    ['loaded', 'asset-1'],
    ['not yet loaded', 'asset-20'],
  ])('a removed item is dropped when it is %s', async (_state, id) => {
    const {library, getIds, loadThrough} = await openPlaylist(createAssets(30));
    await runAction(() => library.removeAsset(id));
    await loadThrough(29);
    expect(getIds()).toHaveLength(29);
    expect(getIds()).not.toContain(id);
  });

  test('an item removed while its page is being read is dropped', async () => {
    const {library, loader, getIds} = await openPlaylist(createAssets(30));
    await runAction(() => {
      loader.actions.loadThrough(10);
      library.removeAsset('asset-6');
    });
    expect(getIds()).not.toContain('asset-6');
  });

  test('a new item is not added when the playlist has entries', async () => {
    const {library, getIds} = await openPlaylist(createAssets(1));
    await runAction(() => library.addAsset(NEW_ASSET));
    expect(getIds()).toEqual(['asset-0']);
  });

  test('a new item is added at once when the playlist is empty', async () => {
    const {library, getIds} = await openPlaylist([]);
    await runAction(() => library.addAsset(NEW_ASSET));
    expect(getIds()).toEqual(['new']);
  });

  test('every entry is dropped when the change cannot be verified', async () => {
    const {library, loader} = await openPlaylist(createAssets(3));
    library.state.queryOutcome = 'error';
    await runAction(() => library.removeAsset('asset-0'));
    expect(loader.getState()).toMatchObject({entries: [], status: 'failed'});
  });
});

describe('snapshot', () => {
  test('close releases the snapshot', async () => {
    const {library, loader} = await openPlaylist(createAssets(30));
    await runAction(loader.close);
    expect(library.snapshots.size).toBe(0);
  });

  test('close releases a snapshot that is still being created', async () => {
    const {library, loader} = await openPlaylist(createAssets(30));
    await runAction(loader.close);
    await runAction(() => {
      loader.open();
      loader.close();
    });
    expect(library.snapshots.size).toBe(0);
  });

  test('a reload releases the previous snapshot', async () => {
    const {library} = await openPlaylist([]);
    await runAction(() => library.addAsset(NEW_ASSET));
    expect(library.snapshots.size).toBe(1);
  });
});
