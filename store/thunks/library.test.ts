import {PRESETS} from '../../dev/presets';
import {
  deferCall,
  flushPendingWork,
  launchStore,
} from '../../test/support/store';

const getAlbumIds = ({store}) =>
  store.getState().profiles.find(({id}) => id === 'Mia').albumIds;

describe('safety rule 1: removeDeletedAlbums', () => {
  test('drops a deleted album', async () => {
    const app = await launchStore(PRESETS.family);
    app.mediaLibrary.removeAlbum('Zoo');
    await flushPendingWork();

    expect(getAlbumIds(app)).toEqual(['Farm']);
  });

  test('keeps an album that has become empty', async () => {
    const app = await launchStore(PRESETS.family);
    app.mediaLibrary.removeAsset('Farm/piglet.jpg');
    app.mediaLibrary.removeAsset('Farm/horses.mp4');
    await flushPendingWork();

    expect(getAlbumIds(app)).toEqual(['Zoo', 'Farm']);
  });

  test.each([
    {permissionStatus: 'limited'},
    {permissionStatus: 'denied'},
    {queryOutcome: 'error'},
    {removedAlbumIds: ['Zoo', 'Farm', 'Home']},
  ])('keeps every album when the library has %j', async mediaLibrary => {
    expect(
      getAlbumIds(await launchStore({...PRESETS.family, mediaLibrary})),
    ).toEqual(['Zoo', 'Farm']);
  });

  test('keeps every album when access is limited during the listing', async () => {
    const app = await launchStore(PRESETS.family);
    const resolveListing = deferCall(app.mediaLibrary, 'listAlbums');
    app.mediaLibrary.removeAsset('Home/kitten.jpg');
    await flushPendingWork();
    app.mediaLibrary.setPermissionStatus('limited');
    resolveListing([]);
    await flushPendingWork();

    expect(getAlbumIds(app)).toEqual(['Zoo', 'Farm']);
  });
});
