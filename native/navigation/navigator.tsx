import {useEffect} from 'react';
import {BackHandler, Dimensions} from 'react-native';
import {
  Navigation,
  type NavigationProps,
  type Options,
} from 'react-native-navigation';
import type {
  ModalScreenName,
  Navigator,
  RootScreenName,
  Route,
  ScreenOptions,
} from '../../services/navigator';
import {createCommandQueue} from './commandQueue';
import {
  CLOSE_BUTTON_ID,
  convertScreenOptions,
  createModalLayout,
  createRootLayout,
  createScreenLayout,
  DEFAULT_OPTIONS,
  IMMEDIATE_DISMISS_OPTIONS,
} from './options';

type ScreenRootProps = NavigationProps & Pick<Route, 'params'>;

/** A gated screen that outlives its gate ignores input and cannot be closed. */
const DISMISS_RETRY_COUNT = 2;

export const createNavigator = (): Navigator => {
  const optionsByRouteId = new Map<string, ScreenOptions>();
  let queue = createCommandQueue();
  let rootName: RootScreenName | null = null;
  let modalCount = 0;
  // The stack that is open once every queued command has run.
  let modalStackId: string | null = null;
  let isPushPending = false;

  const applyScreenOptions = (routeId: string) => {
    const options = optionsByRouteId.get(routeId);
    if (options) {
      Navigation.mergeOptions(routeId, convertScreenOptions(options));
    }
  };

  /**
   * After a rotation, Android keeps the top bar's previous status bar padding
   * and gives a modal the system bar colours of the root.
   */
  const reapplyOptionsOnResize = (routeId: string) => {
    const subscription = Dimensions.addEventListener('change', () =>
      applyScreenOptions(routeId),
    );
    return () => {
      subscription.remove();
      optionsByRouteId.delete(routeId);
    };
  };

  const showModal = (name: ModalScreenName) => {
    const layout = createModalLayout(name, rootName);
    const openStackId = modalStackId;
    if (openStackId !== null) {
      queue.enqueueCommand(() => Navigation.setStackRoot(openStackId, layout));
      return;
    }
    modalCount += 1;
    const stack = {id: `modal-stack-${modalCount}`, children: [layout]};
    modalStackId = stack.id;
    queue.enqueueCommand(() => Navigation.showModal({stack}));
  };

  const dismissModal = (options?: Options) => {
    if (modalStackId !== null) {
      modalStackId = null;
      queue.enqueueCommand(() => Navigation.dismissAllModals(options), {
        retryCount: DISMISS_RETRY_COUNT,
      });
    }
  };

  return {
    registerScreens: (names, Host) => {
      for (const name of names) {
        const ScreenRoot = ({componentId, params}: ScreenRootProps) => {
          useEffect(() => reapplyOptionsOnResize(componentId), [componentId]);
          return <Host route={{id: componentId, name, params}} />;
        };
        Navigation.registerComponent(name, () => ScreenRoot);
      }
    },

    addLaunchListener: listener => {
      Navigation.events().registerAppLaunchedListener(() => {
        // The queued commands belong to a destroyed Android activity.
        queue.cancelCommands();
        queue = createCommandQueue();
        modalStackId = null;
        isPushPending = false;
        Navigation.setDefaultOptions(DEFAULT_OPTIONS);
        listener();
      });
    },

    setRoot: name => {
      rootName = name;
      // On iOS, setRoot leaves a presented modal on screen.
      dismissModal(IMMEDIATE_DISMISS_OPTIONS);
      queue.enqueueCommand(() =>
        Navigation.setRoot({root: createRootLayout(name)}),
      );
    },

    setModal: name => (name === null ? dismissModal() : showModal(name)),

    pushScreen: (name, params) => {
      const stackId = modalStackId;
      // A double tap on a row would otherwise push its screen twice.
      if (stackId === null || isPushPending) {
        return;
      }
      isPushPending = true;
      queue
        .enqueueCommand(() =>
          Navigation.push(stackId, createScreenLayout(name, params)),
        )
        .then(() => {
          isPushPending = false;
        });
    },

    popScreen: () => {
      const stackId = modalStackId;
      if (stackId !== null) {
        queue.enqueueCommand(() => Navigation.pop(stackId));
      }
    },

    setScreenOptions: (routeId, options) => {
      optionsByRouteId.set(routeId, options);
      applyScreenOptions(routeId);
    },

    addCloseListener: listener => {
      Navigation.events().registerNavigationButtonPressedListener(
        ({buttonId}) => {
          if (buttonId === CLOSE_BUTTON_ID) {
            listener();
          }
        },
      );
    },

    addBackListener: listener => {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          listener();
          return true;
        },
      );
      return () => subscription.remove();
    },
  };
};
