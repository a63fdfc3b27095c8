import {PRESETS} from '../../dev/presets';
import {
  enterParentArea,
  openApp,
  tapButton,
  tapPin,
  tapRow,
  updateFakeState,
} from '../support/page';
import {captureStates} from './capture';

const {basic, plus, family, plusEnded} = PRESETS;
const android = {
  system: {kioskType: 'appPinning', isKioskActive: true},
  mediaLibrary: {supportsCloudAssets: false},
};
const limited = {
  ...plus,
  settings: {isLimitedAccessConfirmed: true},
  mediaLibrary: {permissionStatus: 'limited'},
};
const cloud = {
  ...plus,
  mediaLibrary: {isCloudOnlyById: {'Zoo/chameleon.jpg': true}},
};

const createRoute =
  (preset, ...rowTitles) =>
  async page => {
    await openApp(page, preset);
    await enterParentArea(page, ...rowTitles);
  };

const createQueryRoute = (queryOutcome, rowTitle) => async page => {
  await createRoute(plus, 'Media sources')(page);
  await updateFakeState(page, 'mediaLibrary', {queryOutcome, delayMs: 600_000});
  await tapRow(page, rowTitle);
};

const createBillingRoute = (billing, buttonName) => async page => {
  await createRoute({plus: 'trialUsed'}, 'Plus')(page);
  await page.getByText('€4.99').waitFor();
  await updateFakeState(page, 'billing', billing);
  await tapButton(page, buttonName);
};

const tapTwoCells = async page => {
  await page.getByTestId('media-cell-Farm/brown-hens.jpg').tap();
  await page.getByTestId('media-cell-Farm/cow-in-meadow.jpg').tap();
};

captureStates({
  'hub-basic': createRoute(basic),
  'hub-trial': createRoute({
    ...family,
    plus: 'trialRunning',
    settings: {activeProfileId: 'Mia'},
  }),
  'hub-write-failure': async page => {
    await createRoute(plus, 'Timers')(page);
    await updateFakeState(page, 'keyValueStorage', {failsWrites: true});
    await page.getByRole('switch', {name: 'Time limit'}).tap();
    await tapButton(page, 'Back');
  },
  'profiles-basic': createRoute(plusEnded, 'Profiles'),
  'profiles-list': createRoute(family, 'Profiles'),
  'profile-new': createRoute(family, 'Profiles', 'New profile'),
  'profile-new-invalid': async page => {
    await createRoute(family, 'Profiles', 'New profile')(page);
    await page.getByRole('textbox').fill('Maximiliane von Hohenzollern');
  },
  'profile-editor': createRoute(family, 'Profiles', 'Mia'),
  'profile-delete': async page => {
    await createRoute(family, 'Profiles', 'Mia')(page);
    await tapButton(page, 'Delete profile');
  },
  'sources-ios': createRoute(family, 'Media sources'),
  'sources-android': createRoute(android, 'Media sources'),
  'albums-selected': createRoute(family, 'Profiles', 'Mia', 'Albums'),
  'albums-basic': createRoute(basic, 'Media sources', 'Albums'),
  'albums-limited': createRoute(limited, 'Media sources', 'Albums'),
  'albums-loading': createQueryRoute('delay', 'Albums'),
  'albums-error': createQueryRoute('error', 'Albums'),
  'albums-none': async page => {
    await openApp(page, plus, {itemCount: 0});
    await enterParentArea(page, 'Media sources', 'Albums');
  },
  'albums-protect': async page => {
    await createRoute(
      {...plus, childProfiles: [{name: 'Mia'}]},
      'Profiles',
      'Mia',
      'Albums',
    )(page);
    await page.getByRole('checkbox', {name: 'Zoo'}).tap();
  },
  'albums-unlock': async page => {
    await createRoute(
      {...family, childProfiles: [{name: 'Ida', requiresPin: true}]},
      'Profiles',
      'Ida',
      'Albums',
    )(page);
    await page.getByRole('checkbox', {name: 'Zoo'}).tap();
  },
  'grid-preview': async page => {
    await createRoute(cloud, 'Media sources', 'Preview and hide')(page);
    await tapTwoCells(page);
  },
  'grid-error': createQueryRoute('error', 'Preview and hide'),
  'grid-hidden': async page => {
    await createRoute(basic, 'Media sources', 'Preview and hide')(page);
    await tapTwoCells(page);
    await tapButton(page, 'Back');
    await tapRow(page, 'Hidden items');
  },
  'grid-hidden-empty': createRoute(basic, 'Media sources', 'Hidden items'),
  'grid-selection': async page => {
    await createRoute(cloud, 'Show only these')(page);
    await tapTwoCells(page);
  },
  'viewing-basic': createRoute(basic, 'Viewing'),
  'viewing-plus': createRoute(family, 'Viewing'),
  'viewing-slideshow': async page => {
    await createRoute(plus, 'Viewing')(page);
    await page.getByRole('switch', {name: 'Random order'}).tap();
  },
  'timers-basic': createRoute(basic, 'Timers'),
  'timers-plus': createRoute(
    {...family, settings: {activeProfileId: 'Mia'}},
    'Timers',
  ),
  'security-basic': createRoute(basic, 'Security'),
  'security-no-screen-lock': async page => {
    await createRoute(
      {...plus, system: {authenticationResult: 'unavailable'}},
      'Security',
    )(page);
    await page.getByRole('switch').tap();
  },
  'change-pin-1-current': createRoute(basic, 'Security', 'Change PIN'),
  'change-pin-2-new': async page => {
    await createRoute(basic, 'Security', 'Change PIN')(page);
    await tapPin(page);
  },
  'change-pin-3-done': async page => {
    await createRoute(basic, 'Security', 'Change PIN')(page);
    await tapPin(page);
    await tapPin(page, '56785678');
  },
  'kiosk-ios': createRoute(basic, 'Guided Access'),
  'kiosk-android': createRoute(android, 'App pinning'),
  language: createRoute(basic, 'Language'),
  'plus-offered': createRoute(basic, 'Plus'),
  'plus-price-loading': createRoute({billing: {delayMs: 600_000}}, 'Plus'),
  'plus-trial': createRoute({plus: 'trialRunning'}, 'Plus'),
  'plus-purchased': createRoute(plus, 'Plus'),
  'plus-in-progress': createBillingRoute({delayMs: 600_000}, 'Buy Plus'),
  'plus-cancelled': createBillingRoute({status: 'cancelled'}, 'Buy Plus'),
  'plus-pending': createBillingRoute({status: 'pending'}, 'Buy Plus'),
  'plus-unavailable': createBillingRoute({status: 'unavailable'}, 'Buy Plus'),
  'plus-no-purchase': createBillingRoute({}, 'Restore purchase'),
  'plus-ended': async page => {
    await openApp(page, plusEnded);
    await page.getByTestId('profile-tile').tap();
    await tapPin(page);
  },
});
