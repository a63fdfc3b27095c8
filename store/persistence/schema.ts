import {
  array,
  boolean,
  type InferType,
  mixed,
  number,
  object,
  type ObjectSchema,
  string,
} from 'yup';
import type {Checkpoint} from '../../domain/checkpoint';
import type {Entitlement} from '../../domain/entitlement';
import type {ExcludedAsset} from '../../domain/exclusions';
import {MEDIA_FILTERS} from '../../domain/media';
import {
  BACKGROUNDS,
  PHOTO_FITS,
  type Profile,
  SESSION_LIMIT_MIN_RANGE,
  SLEEP_TIMER_MIN_RANGE,
  SLIDESHOW_INTERVAL_SEC_RANGE,
  SOURCE_MODES,
} from '../../domain/profile';
import {SESSION_STATES} from '../../domain/session';
import {
  type AppSettings,
  CLOUD_DOWNLOAD_SETTINGS,
  HOLD_SECONDS_RANGE,
  LANGUAGE_SETTINGS,
} from '../../domain/settings';

export const FORMAT_VERSION = 1;

const createRangeSchema = ({min, max}: {min: number; max: number}) =>
  number().integer().min(min).max(max).defined();

const filterSchema = string().oneOf(MEDIA_FILTERS).defined();
const cloudDownloadSchema = string().oneOf(CLOUD_DOWNLOAD_SETTINGS).defined();
const idListSchema = array(string().required()).defined();

const viewerOptionFields = {
  showThumbnails: boolean().defined(),
  quietMode: boolean().defined(),
  photoFit: string().oneOf(PHOTO_FITS).defined(),
  background: string().oneOf(BACKGROUNDS).defined(),
  startMuted: boolean().defined(),
  slideshowEnabled: boolean().defined(),
  slideshowIntervalSec: createRangeSchema(SLIDESHOW_INTERVAL_SEC_RANGE),
  slideshowRandom: boolean().defined(),
  sessionLimitMin: createRangeSchema(SESSION_LIMIT_MIN_RANGE).nullable(),
  sleepTimerMin: createRangeSchema(SLEEP_TIMER_MIN_RANGE).nullable(),
};

const settingsSchema: ObjectSchema<AppSettings> = object({
  onboarded: boolean().defined(),
  activeProfileId: string().required(),
  language: string().oneOf(LANGUAGE_SETTINGS).defined(),
  cloudDownload: cloudDownloadSchema,
  biometricsEnabled: boolean().defined(),
  holdSeconds: createRangeSchema(HOLD_SECONDS_RANGE),
  appPinningEnabled: boolean().defined(),
  hasExitedViewer: boolean().defined(),
  isBasicModeConfirmed: boolean().defined(),
  isLimitedAccessConfirmed: boolean().defined(),
});

const profileSchema: ObjectSchema<Profile> = object({
  ...viewerOptionFields,
  id: string().required(),
  name: string().required(),
  color: string().required(),
  isDefault: boolean().defined(),
  requiresPin: boolean().defined(),
  sourceMode: string().oneOf(SOURCE_MODES).defined(),
  albumIds: idListSchema,
  filter: filterSchema,
  createdAt: string().required(),
});

const entitlementSchema: ObjectSchema<Entitlement> = object({
  plusPurchased: boolean().defined(),
  purchaseToken: string().defined().nullable(),
  trialStartedAt: string().datetime().defined().nullable(),
  trialUsed: boolean().defined(),
});

const isExcludedAsset = (asset?: Partial<ExcludedAsset>) =>
  (typeof asset?.id === 'string' || asset?.id === null) &&
  [asset.creationTime, asset.width, asset.height].every(Number.isFinite);

// An object schema per element would delay the launch once there are thousands.
const excludedAssetsSchema = mixed(
  (value): value is ExcludedAsset[] =>
    Array.isArray(value) && value.every(isExcludedAsset),
);

const checkpointSchema: ObjectSchema<Checkpoint> = object({
  session: object({
    profileId: string().required(),
    startedAt: string().required(),
    settings: object({
      ...viewerOptionFields,
      query: object({
        albumIds: idListSchema.nullable(),
        assetIds: idListSchema.nullable(),
        type: filterSchema,
      }).defined(),
      holdSeconds: createRangeSchema(HOLD_SECONDS_RANGE),
      cloudDownload: cloudDownloadSchema,
    }).defined(),
    limitEndsAtMs: number().defined().nullable(),
    sleepEndsAtMs: number().defined().nullable(),
    state: string().oneOf(SESSION_STATES).defined(),
    extensionsGranted: number().defined(),
  }).defined(),
  savedAt: object({
    wallTimeMs: number().defined(),
    monotonicTimeMs: number().defined(),
  }).defined(),
});

export const storedStateSchema = object({
  _persist: object({
    version: number().oneOf([FORMAT_VERSION]).defined(),
    rehydrated: boolean().defined(),
  }).defined(),
  settings: settingsSchema.defined(),
  profiles: array(profileSchema.defined()).defined(),
  entitlement: entitlementSchema.defined(),
  excludedAssets: excludedAssetsSchema.defined(),
  checkpoint: checkpointSchema.defined().nullable(),
})
  .defined()
  .test(
    'hasDefaultProfile',
    'profiles must contain a default profile when settings.onboarded is true',
    ({settings, profiles}) =>
      !settings.onboarded || profiles.some(profile => profile.isDefault),
  );

export type StoredState = InferType<typeof storedStateSchema>;

export const STORED_SLICE_NAMES = Object.keys(storedStateSchema.fields);
