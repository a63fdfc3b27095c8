export const LANGUAGE_SETTINGS = ['system', 'de', 'en'] as const;
export const CLOUD_DOWNLOAD_SETTINGS = ['off', 'wifi'] as const;
export const HOLD_SECONDS_RANGE = {min: 1, max: 10};
export const BASIC_HOLD_SECONDS = 3;

export type LanguageSetting = (typeof LANGUAGE_SETTINGS)[number];
export type Locale = Exclude<LanguageSetting, 'system'>;
export type CloudDownloadSetting = (typeof CLOUD_DOWNLOAD_SETTINGS)[number];

/** The PIN credential and the lockout are not here: they live in `SecureStorage`. */
export interface AppSettings {
  onboarded: boolean;
  activeProfileId: string;
  language: LanguageSetting;
  cloudDownload: CloudDownloadSetting;
  biometricsEnabled: boolean;
  holdSeconds: number;
  /** Android: request app pinning when the viewer opens. */
  appPinningEnabled: boolean;
  /** True after the first gated exit; hides the viewer's first-use hint. */
  hasExitedViewer: boolean;
  /** The parent accepted that the basic version shows all photos. */
  isBasicModeConfirmed: boolean;
  /** The parent continued past the permission screen under limited access. */
  isLimitedAccessConfirmed: boolean;
}

export const PLUS_SETTING_KEYS: (keyof AppSettings)[] = [
  'biometricsEnabled',
  'holdSeconds',
];

export const resolveLocale = (
  language: LanguageSetting,
  deviceLanguageTag: string,
): Locale => {
  if (language !== 'system') {
    return language;
  }
  return deviceLanguageTag.toLowerCase().startsWith('de') ? 'de' : 'en';
};
