import type {MediaFilter} from './media';
import type {Locale} from './settings';

export const PROFILE_COLORS = [
  '#6655E0',
  '#CC3A61',
  '#BD540F',
  '#1B8560',
  '#1F77C9',
  '#9A45C4',
] as const;
export const SOURCE_MODES = ['all', 'albums'] as const;
export const PHOTO_FITS = ['fit', 'fill'] as const;
export const BACKGROUNDS = ['black', 'ambient'] as const;
export const SLIDESHOW_INTERVAL_SEC_RANGE = {min: 3, max: 60};
export const SESSION_LIMIT_MIN_RANGE = {min: 1, max: 60};
export const SLEEP_TIMER_MIN_RANGE = {min: 5, max: 120};

export const DEFAULT_PROFILE_ID = '00000000-0000-4000-8000-000000000000';

/** The English name is stored. Until the parent renames the profile, it is shown translated. */
const DEFAULT_PROFILE_NAMES: Record<Locale, string> = {
  en: 'Family',
  de: 'Familie',
};

/** The display and timer options of a profile. All of them need Plus. */
export interface ViewerOptions {
  showThumbnails: boolean;
  quietMode: boolean;
  photoFit: (typeof PHOTO_FITS)[number];
  background: (typeof BACKGROUNDS)[number];
  startMuted: boolean;
  slideshowEnabled: boolean;
  slideshowIntervalSec: number;
  slideshowRandom: boolean;
  sessionLimitMin: number | null;
  sleepTimerMin: number | null;
}

export interface Profile extends ViewerOptions {
  id: string;
  name: string;
  color: string;
  isDefault: boolean;
  requiresPin: boolean;
  /** In `albums` mode, an empty `albumIds` selects nothing. */
  sourceMode: (typeof SOURCE_MODES)[number];
  albumIds: string[];
  filter: MediaFilter;
  createdAt: string;
}

export type ProfileChanges = Partial<
  Omit<Profile, 'id' | 'isDefault' | 'createdAt'>
>;

export const BASIC_VIEWER_OPTIONS: ViewerOptions = {
  showThumbnails: true,
  quietMode: false,
  photoFit: 'fit',
  background: 'black',
  startMuted: false,
  slideshowEnabled: false,
  slideshowIntervalSec: 5,
  slideshowRandom: false,
  sessionLimitMin: null,
  sleepTimerMin: null,
};

export const buildDefaultProfile = (createdAt: string): Profile => ({
  ...BASIC_VIEWER_OPTIONS,
  id: DEFAULT_PROFILE_ID,
  name: DEFAULT_PROFILE_NAMES.en,
  color: PROFILE_COLORS[0],
  isDefault: true,
  requiresPin: false,
  sourceMode: 'all',
  albumIds: [],
  filter: 'all',
  createdAt,
});

/**
 * Copies the media source of `defaultProfile` together with its PIN
 * protection, so that creating a profile exposes no additional media.
 */
export const buildChildProfile = (
  identity: Pick<Profile, 'id' | 'name' | 'color' | 'createdAt'>,
  defaultProfile: Profile,
): Profile => ({
  ...BASIC_VIEWER_OPTIONS,
  ...identity,
  isDefault: false,
  requiresPin: defaultProfile.requiresPin,
  sourceMode: defaultProfile.sourceMode,
  albumIds: defaultProfile.albumIds,
  filter: defaultProfile.filter,
});

/** True when the end of Plus would widen what this profile lets a child see. */
export const isRestrictedProfile = (profile: Profile): boolean =>
  profile.sourceMode === 'albums' || profile.requiresPin;

export const localizeProfile = (profile: Profile, locale: Locale): Profile =>
  profile.isDefault && profile.name === DEFAULT_PROFILE_NAMES.en
    ? {...profile, name: DEFAULT_PROFILE_NAMES[locale]}
    : profile;

/** The profiles that show all photos without a PIN while another one is limited to albums. */
export const findWiderProfiles = (profiles: Profile[]): Profile[] =>
  profiles.some(profile => profile.sourceMode === 'albums')
    ? profiles.filter(profile => !isRestrictedProfile(profile))
    : [];
