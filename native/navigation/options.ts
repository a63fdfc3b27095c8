import {
  type Layout,
  type Options,
  OptionsModalPresentationStyle,
} from 'react-native-navigation';
import {FIXED_COLORS, FONTS, THEME_COLORS} from '../../helpers/theme';
import {
  hasTopBar,
  type ScreenName,
  type ScreenOptions,
} from '../../services/navigator';

export const CLOSE_BUTTON_ID = 'close';

export const DEFAULT_OPTIONS: Options = {
  // The iOS default is a sheet that a swipe dismisses without closing the gate.
  modalPresentationStyle: OptionsModalPresentationStyle.fullScreen,
  modal: {swipeToDismiss: false},
  hardwareBackButton: {dismissModalOnPress: false},
  layout: {
    componentBackgroundColor: {
      light: THEME_COLORS.light.background,
      dark: THEME_COLORS.dark.background,
    },
  },
  statusBar: {drawBehind: true, backgroundColor: 'transparent'},
  topBar: {
    background: {color: FIXED_COLORS.topBar},
    scrollEdgeAppearance: {
      active: true,
      noBorder: true,
      background: {color: FIXED_COLORS.topBar},
    },
    title: {color: FIXED_COLORS.white, fontFamily: FONTS.bold, fontSize: 20},
    backButton: {
      color: FIXED_COLORS.white,
      displayMode: 'minimal',
      testID: 'top-bar-back',
    },
    elevation: 0,
    noBorder: true,
  },
  // Without waitForRender, a transition starts with an empty screen.
  animations: {
    setRoot: {waitForRender: true},
    setStackRoot: {waitForRender: true},
    push: {waitForRender: true},
    showModal: {enter: {waitForRender: true}},
  },
};

export const IMMEDIATE_DISMISS_OPTIONS: Options = {
  animations: {dismissModal: {exit: {enabled: false}}},
};

export const createScreenLayout = (
  name: ScreenName,
  params: object = {},
): Layout => ({
  component: {
    name,
    passProps: {params},
    options: {topBar: {visible: hasTopBar(name)}},
  },
});

const convertTopBar = ({
  title,
  button,
}: NonNullable<ScreenOptions['topBar']>): Options['topBar'] => {
  if (button.type === 'back') {
    return {
      title: {text: title},
      backButton: {accessibilityLabel: button.label},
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
