import {PRESETS} from '../dev/presets';
import {DEFAULT_PROFILE_ID} from '../domain/profile';
import {launchStore} from '../test/support/store';
import {deleteProfile} from './profiles';
import {openProfile} from './thunks/gate';
import {createProfile} from './thunks/profiles';

test('deleteProfile ignores the default profile', async () => {
  const {store} = await launchStore(PRESETS.plus);
  store.dispatch(deleteProfile(DEFAULT_PROFILE_ID));

  expect(store.getState().profiles).toHaveLength(1);
});

test('openProfile sets activeProfileId', async () => {
  const {store} = await launchStore(PRESETS.family);
  store.dispatch(openProfile('Jonas'));

  expect(store.getState().settings.activeProfileId).toBe('Jonas');
});

test('deleting the active profile selects the default profile', async () => {
  const {store} = await launchStore({
    ...PRESETS.family,
    settings: {activeProfileId: 'Mia'},
  });
  store.dispatch(deleteProfile('Mia'));

  expect(store.getState().settings.activeProfileId).toBe(DEFAULT_PROFILE_ID);
});

test.each([
  {sourceMode: 'albums', albumIds: ['Zoo'], filter: 'photo'},
  {requiresPin: true},
])(
  'safety rule 3: createProfile copies %j from the default profile',
  async defaultProfile => {
    const {store} = await launchStore({plus: 'purchased', defaultProfile});
    store.dispatch(createProfile('Ida', '#000000'));

    expect(store.getState().profiles[1]).toMatchObject(defaultProfile);
  },
);
