import {
  type Layout,
  type Options,
  OptionsModalPresentationStyle,
} from 'react-native-navigation';
import {FIXED_COLORS, FONTS, THEME_COLORS} from '../../helpers/theme';
import {
  hasTopBar,
  type ModalScreenName,
  type RootScreenName,
  type ScreenName,
  type ScreenOptions,
} from '../../services/navigator';

export const CLOSE_BUTTON_ID = 'close';

const THEME_BACKGROUND_COLOR = {
  light: THEME_COLORS.light.background,
  dark: THEME_COLORS.dark.background,
};

const BACK_BUTTON = {
  color: FIXED_COLORS.white,
  // With `displayMode: 'minimal'` instead, iOS would ignore `color`.
  showTitle: false,
  // The iOS history menu would list the hidden titles as empty rows.
  enableMenu: false,
  testID: 'top-bar-back',
};

export const DEFAULT_OPTIONS: Options = {
  // The iOS default is a sheet that a swipe dismisses without closing the gate.
  modalPresentationStyle: OptionsModalPresentationStyle.fullScreen,
  modal: {swipeToDismiss: false},
  hardwareBackButton: {dismissModalOnPress: false},
  layout: {componentBackgroundColor: THEME_BACKGROUND_COLOR},
  navigationBar: {backgroundColor: THEME_BACKGROUND_COLOR},
  statusBar: {drawBehind: true, backgroundColor: 'transparent'},
  topBar: {
    background: {color: FIXED_COLORS.topBar},
    scrollEdgeAppearance: {
      active: true,
      noBorder: true,
      background: {color: FIXED_COLORS.topBar},
    },
    title: {color: FIXED_COLORS.white, fontFamily: FONTS.bold, fontSize: 20},
    backButton: BACK_BUTTON,
    elevation: 0,
    noBorder: true,
  },
  // Without waitForRender, a transition starts with an empty screen. For
  // showModal it is the iOS default, and on Android it removes the animation.
  animations: {
    setRoot: {waitForRender: true},
    setStackRoot: {waitForRender: true},
    push: {waitForRender: true},
  },
};

export const IMMEDIATE_DISMISS_OPTIONS: Options = {
  animations: {dismissModal: {exit: {enabled: false}}},
};

const convertTopBar = ({
  title,
  button,
}: NonNullable<ScreenOptions['topBar']>): Options['topBar'] => {
  if (button.type === 'back') {
    return {
      title: {text: title},
      // Android redraws the button from these options alone, without the defaults.
      backButton: {...BACK_BUTTON, accessibilityLabel: button.label},
    };
  }
  const closeButton = {
    id: CLOSE_BUTTON_ID,
    testID: 'top-bar-close',
    icon: require('../../assets/icons/close.png'),
    color: FIXED_COLORS.white,
    accessibilityLabel: button.label,
  };
  return {title: {text: title}, leftButtons: [closeButton]};
};

export const convertScreenOptions = ({
  backgroundColor,
  statusBar,
  topBar,
}: ScreenOptions): Options => {
  const isImmersive = statusBar === 'hidden';

  return {
    layout: {
      backgroundColor,
      componentBackgroundColor: backgroundColor,
      autoHideHomeIndicator: isImmersive,
    },
    statusBar: {
      visible: !isImmersive,
      style: isImmersive ? 'light' : statusBar,
    },
    navigationBar: {visible: !isImmersive, backgroundColor},
    ...(topBar && {topBar: convertTopBar(topBar)}),
  };
};

const VIEWER_OPTIONS = convertScreenOptions({
  backgroundColor: FIXED_COLORS.black,
  statusBar: 'hidden',
  topBar: null,
});

const VIEWER_MODAL_OPTIONS = convertScreenOptions({
  backgroundColor: THEME_COLORS.dark.background,
  statusBar: 'light',
  topBar: null,
});

/** `initialOptions` apply until the screen has mounted and set its own. */
export const createScreenLayout = (
  name: ScreenName,
  params: object,
  initialOptions: Options = {},
): Layout => ({
  component: {
    name,
    passProps: {params},
    options: {...initialOptions, topBar: {visible: hasTopBar(name)}},
  },
});

export const createRootLayout = (name: RootScreenName): Layout =>
  createScreenLayout(name, {}, name === 'Viewer' ? VIEWER_OPTIONS : {});

/** A modal above the viewer is dark in both themes. */
export const createModalLayout = (
  name: ModalScreenName,
  rootName: RootScreenName | null,
): Layout =>
  createScreenLayout(
    name,
    {},
    rootName === 'Viewer' ? VIEWER_MODAL_OPTIONS : {},
  );
