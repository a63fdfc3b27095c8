import {
  createFreshDevice,
  createOnboardedDevice,
  PRESETS,
} from '../../dev/presets';
import {
  openApp,
  openOnDevice,
  tapButton,
  tapPin,
  updateFakeState,
} from '../support/page';
import {captureStates} from './capture';

const CHILD_NAMES = [
  'Mia',
  'Jonas',
  'Emil',
  'Maximiliane-Theresia',
  '🦊 Fox',
  'さくら',
  'Zoë',
  'Ali',
  'Noor',
  'Ben',
  'Ida',
];
const ALBUM_IDS = ['Zoo', 'Garden', 'Farm', 'Home', 'Holiday'];

const openOnboardingStep = async (page, stepNumber) => {
  await openOnDevice(page, createFreshDevice());
  for (let step = 1; step < stepNumber; step++) {
    await page.getByTestId('onboarding-next').tap();
  }
};

const openGate = async (page, preset) => {
  await openApp(page, preset);
  await tapButton(page, 'Parents');
};

const openDamagedDevice = (page, applyDamage) => {
  const device = createOnboardedDevice();
  applyDamage(device);
  return openOnDevice(page, device);
};

const corruptState = device => {
  device.keyValueStorage.items.state = '{';
};

captureStates({
  'onboarding-1-welcome': page => openOnboardingStep(page, 1),
  'onboarding-2-access': page => openOnboardingStep(page, 2),
  'onboarding-3-pin': async page => {
    await openOnboardingStep(page, 3);
    await tapPin(page, '12');
  },
  'onboarding-4-confirm': async page => {
    await openOnboardingStep(page, 3);
    await tapPin(page);
  },
  'onboarding-5-mismatch': async page => {
    await openOnboardingStep(page, 3);
    await tapPin(page, '12340000');
  },
  'permission-denied': page =>
    openApp(page, {mediaLibrary: {permissionStatus: 'denied'}}),
  'permission-limited': page =>
    openApp(page, {mediaLibrary: {permissionStatus: 'limited'}}),
  'home-1-profile': page => openApp(page),
  'home-2-profiles': page =>
    openApp(page, {
      plus: 'purchased',
      childProfiles: PRESETS.family.childProfiles.slice(0, 1),
    }),
  'home-4-profiles': page => openApp(page, PRESETS.family),
  'home-12-profiles': page =>
    openApp(page, {
      plus: 'purchased',
      childProfiles: CHILD_NAMES.map((name, index) => ({
        name,
        sourceMode: 'albums',
        albumIds: [ALBUM_IDS[index % ALBUM_IDS.length]],
      })),
    }),
  'home-empty': page => openApp(page, {}, {itemCount: 0}),
  'home-limited': page =>
    openApp(page, {
      settings: {isLimitedAccessConfirmed: true},
      mediaLibrary: {permissionStatus: 'limited'},
    }),
  'home-plus-ended': page => openApp(page, PRESETS.plusEnded),
  'gate-empty': openGate,
  'gate-wrong-pin': async page => {
    await openGate(page);
    await tapPin(page, '0000');
  },
  'gate-locked-out': async page => {
    await openGate(page, {
      plus: 'purchased',
      settings: {biometricsEnabled: true},
      system: {authenticationResult: 'cancelled'},
    });
    await tapPin(page, '0000'.repeat(5));
  },
  'gate-unreadable': async page => {
    await openApp(page);
    await updateFakeState(page, 'secureStorage', {failsReads: true});
    await tapButton(page, 'Parents');
  },
  'recovery-read-failed': page =>
    openDamagedDevice(page, device => {
      device.keyValueStorage.failsReads = true;
    }),
  'recovery-no-credential': page =>
    openDamagedDevice(page, device => {
      device.secureStorage.items = {};
    }),
  'recovery-corrupt': page => openDamagedDevice(page, corruptState),
  'recovery-reset': async page => {
    await openDamagedDevice(page, corruptState);
    await tapButton(page, 'Reset settings');
    await tapPin(page);
  },
});
