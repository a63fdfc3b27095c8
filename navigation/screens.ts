import type {ComponentType} from 'react';
import type {ScreenName, ScreenParams} from '../services/navigator';
import {AlbumPickerScreen} from '../views/album-picker/AlbumPickerScreen';
import {AssetSelectionScreen} from '../views/asset-selection/AssetSelectionScreen';
import {ChangePinScreen} from '../views/change-pin/ChangePinScreen';
import {DataResetScreen} from '../views/data-reset/DataResetScreen';
import {ExcludedAssetsScreen} from '../views/excluded-assets/ExcludedAssetsScreen';
import {ExtensionPickerScreen} from '../views/extension-picker/ExtensionPickerScreen';
import {HomeScreen} from '../views/home/HomeScreen';
import {KioskHelpScreen} from '../views/kiosk-help/KioskHelpScreen';
import {LanguageScreen} from '../views/language/LanguageScreen';
import {MediaPreviewScreen} from '../views/media-preview/MediaPreviewScreen';
import {MediaSourcesScreen} from '../views/media-sources/MediaSourcesScreen';
import {NewProfileScreen} from '../views/new-profile/NewProfileScreen';
import {OnboardingScreen} from '../views/onboarding/OnboardingScreen';
import {ParentAreaScreen} from '../views/parent-area/ParentAreaScreen';
import {PermissionScreen} from '../views/permission/PermissionScreen';
import {PinGateScreen} from '../views/pin-gate/PinGateScreen';
import {PlusScreen} from '../views/plus/PlusScreen';
import {PlusEndedScreen} from '../views/plus-ended/PlusEndedScreen';
import {ProfileEditorScreen} from '../views/profile-editor/ProfileEditorScreen';
import {ProfilesScreen} from '../views/profiles/ProfilesScreen';
import {RecoveryScreen} from '../views/recovery/RecoveryScreen';
import {SecurityScreen} from '../views/security/SecurityScreen';
import {TimersScreen} from '../views/timers/TimersScreen';
import {ViewerScreen} from '../views/viewer/ViewerScreen';
import {ViewingScreen} from '../views/viewing/ViewingScreen';

export const SCREENS: {
  [Name in ScreenName]: ComponentType<ScreenParams[Name]>;
} = {
  AlbumPicker: AlbumPickerScreen,
  AssetSelection: AssetSelectionScreen,
  ChangePin: ChangePinScreen,
  DataReset: DataResetScreen,
  ExcludedAssets: ExcludedAssetsScreen,
  ExtensionPicker: ExtensionPickerScreen,
  Home: HomeScreen,
  KioskHelp: KioskHelpScreen,
  Language: LanguageScreen,
  MediaPreview: MediaPreviewScreen,
  MediaSources: MediaSourcesScreen,
  NewProfile: NewProfileScreen,
  Onboarding: OnboardingScreen,
  ParentArea: ParentAreaScreen,
  Permission: PermissionScreen,
  PinGate: PinGateScreen,
  Plus: PlusScreen,
  PlusEnded: PlusEndedScreen,
  ProfileEditor: ProfileEditorScreen,
  Profiles: ProfilesScreen,
  Recovery: RecoveryScreen,
  Security: SecurityScreen,
  Timers: TimersScreen,
  Viewer: ViewerScreen,
  Viewing: ViewingScreen,
};

export const SCREEN_NAMES = Object.keys(SCREENS) as ScreenName[];
