import type {ComponentType} from 'react';
import type {Unsubscribe} from './emitter';

type NoParams = Record<never, never>;
type ProfileParams = {profileId: string};

/** The props of each screen. */
export interface ScreenParams {
  Onboarding: NoParams;
  Permission: NoParams;
  Home: NoParams;
  Viewer: NoParams;
  Recovery: NoParams;
  PinGate: NoParams;
  ExtensionPicker: NoParams;
  ParentArea: NoParams;
  PlusEnded: NoParams;
  DataReset: NoParams;
  Profiles: NoParams;
  NewProfile: NoParams;
  ProfileEditor: ProfileParams;
  MediaSources: NoParams;
  AlbumPicker: ProfileParams;
  MediaPreview: ProfileParams;
  ExcludedAssets: NoParams;
  AssetSelection: NoParams;
  Viewing: NoParams;
  Timers: NoParams;
  Security: NoParams;
  ChangePin: NoParams;
  KioskHelp: NoParams;
  Language: NoParams;
  Plus: NoParams;
}

export type ScreenName = keyof ScreenParams;

/** The screens that a child can reach. One of them is the navigation root. */
const ROOT_SCREENS = [
  'Onboarding',
  'Permission',
  'Home',
  'Viewer',
  'Recovery',
] as const;

/** The first screen of the one modal stack. Every other screen is pushed onto it. */
const MODAL_SCREENS = [
  'PinGate',
  'ExtensionPicker',
  'ParentArea',
  'PlusEnded',
  'DataReset',
] as const;

export type RootScreenName = (typeof ROOT_SCREENS)[number];
export type ModalScreenName = (typeof MODAL_SCREENS)[number];
export type PushedScreenName = Exclude<
  ScreenName,
  RootScreenName | ModalScreenName
>;

export const isRootScreen = (name: ScreenName): name is RootScreenName =>
  ROOT_SCREENS.some(rootName => rootName === name);

export const isModalScreen = (name: ScreenName): name is ModalScreenName =>
  MODAL_SCREENS.some(modalName => modalName === name);

export const hasTopBar = (name: ScreenName): boolean =>
  !isRootScreen(name) && name !== 'PinGate' && name !== 'ExtensionPicker';

/** One mounted screen. */
export interface Route<Name extends ScreenName = ScreenName> {
  id: string;
  name: Name;
  params: ScreenParams[Name];
}

export interface ScreenOptions {
  backgroundColor: string;
  /** The colour of the status bar's text; `hidden` also hides the other system bars. */
  statusBar: 'light' | 'dark' | 'hidden';
  topBar: {
    title: string;
    button: {type: 'back' | 'close'; label: string};
  } | null;
}

/** Commands run in the order in which they are called. */
export interface Navigator {
  /** `Host` renders any of the screens, each as its own React root. */
  registerScreens(
    names: ScreenName[],
    Host: ComponentType<{route: Route}>,
  ): void;
  /** Fires when a root is needed: at launch, and for each new Android activity. */
  addLaunchListener(listener: () => void): void;
  /** Also removes the modal stack. */
  setRoot(name: RootScreenName): void;
  /** Shows the modal stack with only this screen, or dismisses it for null. */
  setModal(name: ModalScreenName | null): void;
  /** Has no effect without a modal stack. */
  pushScreen<Name extends PushedScreenName>(
    name: Name,
    params: ScreenParams[Name],
  ): void;
  popScreen(): void;
  setScreenOptions(routeId: string, options: ScreenOptions): void;
  /** Reports presses of the top bar's close button. */
  addCloseListener(listener: () => void): void;
  /** The newest listener consumes Android's back button. */
  addBackListener(listener: () => void): Unsubscribe;
}
