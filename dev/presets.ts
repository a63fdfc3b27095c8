import {subHours} from 'date-fns/subHours';
import type {Entitlement} from '../domain/entitlement';
import type {ExcludedAsset} from '../domain/exclusions';
import {createPinCredential, type PinCredential} from '../domain/pin';
import {
  buildDefaultProfile,
  type Profile,
  PROFILE_COLORS,
} from '../domain/profile';
import type {AppSettings} from '../domain/settings';
import {FORMAT_VERSION, type StoredState} from '../store/persistence/schema';
import {STATE_KEY} from '../store/persistence/storedState';
import type {PlusStatus} from '../store/selectors';
import {settingsSlice} from '../store/settings';
import {FAKE_PURCHASE_TOKEN} from './FakeBilling';
import {createFakeDevice, type FakeDevice} from './fakeDevice';

export const TEST_PIN = '1234';

/** Describes a phone on which onboarding is complete with `TEST_PIN`. */
export interface Preset {
  plus?: PlusStatus;
  settings?: Partial<AppSettings>;
  defaultProfile?: Partial<Profile>;
  /** A child profile's id defaults to its name. */
  childProfiles?: (Partial<Profile> & {name: string})[];
  excludedAssets?: ExcludedAsset[];
  billing?: Partial<FakeDevice['billing']>;
  mediaLibrary?: Partial<FakeDevice['mediaLibrary']>;
  system?: Partial<FakeDevice['system']>;
}

const FAMILY_PRESET: Preset = {
  plus: 'purchased',
  settings: {hasExitedViewer: true},
  defaultProfile: {requiresPin: true},
  childProfiles: [
    {
      name: 'Mia',
      sourceMode: 'albums',
      albumIds: ['Zoo', 'Farm'],
      sessionLimitMin: 20,
    },
    {
      name: 'Jonas',
      sourceMode: 'albums',
      albumIds: ['Garden'],
      background: 'ambient',
    },
    {
      name: 'Emil',
      sourceMode: 'albums',
      albumIds: ['Holiday'],
      slideshowEnabled: true,
    },
  ],
};

export const PRESETS = {
  basic: {},
  plus: {plus: 'purchased'},
  family: FAMILY_PRESET,
  plusEnded: {...FAMILY_PRESET, plus: 'trialUsed'},
} satisfies Record<string, Preset>;

const createEntitlement = (status: PlusStatus): Entitlement => {
  const trialUsed = status === 'trialRunning' || status === 'trialUsed';
  const trialAgeDays = status === 'trialRunning' ? 2 : 8;

  return {
    plusPurchased: status === 'purchased',
    purchaseToken: status === 'purchased' ? FAKE_PURCHASE_TOKEN : null,
    trialUsed,
    trialStartedAt: trialUsed
      ? subHours(Date.now(), trialAgeDays * 24).toISOString()
      : null,
  };
};

const createStoredState = (preset: Preset): StoredState => {
  const defaultProfile = buildDefaultProfile(new Date().toISOString());
  const childProfiles = (preset.childProfiles ?? []).map((profile, index) => ({
    ...defaultProfile,
    id: profile.name,
    isDefault: false,
    color:
      PROFILE_COLORS[(index + 1) % PROFILE_COLORS.length] ??
      defaultProfile.color,
    ...profile,
  }));

  return {
    _persist: {version: FORMAT_VERSION, rehydrated: true},
    settings: {
      ...settingsSlice.getInitialState(),
      onboarded: true,
      ...preset.settings,
    },
    profiles: [{...defaultProfile, ...preset.defaultProfile}, ...childProfiles],
    entitlement: createEntitlement(preset.plus ?? 'trialOffered'),
    excludedAssets: preset.excludedAssets ?? [],
    checkpoint: null,
  };
};

let testCredential: PinCredential | undefined;

export const createOnboardedDevice = (preset: Preset = {}): FakeDevice => {
  testCredential ??= createPinCredential(TEST_PIN);
  const device = createFakeDevice();
  device.keyValueStorage.items[STATE_KEY] = JSON.stringify(
    createStoredState(preset),
  );
  device.secureStorage.items.pinCredential = JSON.stringify(testCredential);
  Object.assign(
    device.billing,
    {isOwned: preset.plus === 'purchased'},
    preset.billing,
  );
  Object.assign(device.mediaLibrary, structuredClone(preset.mediaLibrary));
  Object.assign(device.system, preset.system);
  return device;
};

export const createFreshDevice = (): FakeDevice => {
  const device = createFakeDevice();
  device.mediaLibrary.permissionStatus = 'undetermined';
  return device;
};
