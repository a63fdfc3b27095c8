import {BackHandler} from 'react-native';
import {Navigation, type NavigationProps} from 'react-native-navigation';
import type {
  ModalScreenName,
  Navigator,
  RootScreenName,
  Route,
} from '../../services/navigator';
import {
  CLOSE_BUTTON_ID,
  convertScreenOptions,
  createScreenLayout,
  DEFAULT_OPTIONS,
  IMMEDIATE_DISMISS_OPTIONS,
} from './options';

type ScreenRootProps = NavigationProps & Pick<Route, 'params'>;

export const createNavigator = (): Navigator => {
  let lastCommand: Promise<unknown> = Promise.resolve();
  let modalCount = 0;
  let modalStackId: string | null = null;
  let isPushPending = false;

  /** UIKit drops a presentation that starts during another transition. */
  const enqueueCommand = (command: () => Promise<unknown>) => {
    lastCommand = lastCommand.then(command, command);
    return lastCommand;
  };

  const applyRoot = async (name: RootScreenName) => {
    // On iOS, setRoot leaves a presented modal on screen.
    if (modalStackId !== null) {
      modalStackId = null;
      await Navigation.dismissAllModals(IMMEDIATE_DISMISS_OPTIONS);
    }
    await Navigation.setRoot({root: createScreenLayout(name)});
  };

  const applyModal = async (name: ModalScreenName | null) => {
    if (name === null) {
      modalStackId = null;
      await Navigation.dismissAllModals();
    } else if (modalStackId === null) {
      modalCount += 1;
      modalStackId = `modal-stack-${modalCount}`;
      await Navigation.showModal({
        stack: {id: modalStackId, children: [createScreenLayout(name)]},
      });
    } else {
      await Navigation.setStackRoot(modalStackId, createScreenLayout(name));
    }
  };

  return {
    registerScreens: (names, Host) => {
      for (const name of names) {
        const ScreenRoot = ({componentId, params}: ScreenRootProps) => (
          <Host route={{id: componentId, name, params}} />
        );
        Navigation.registerComponent(name, () => ScreenRoot);
      }
    },

    addLaunchListener: listener => {
      Navigation.events().registerAppLaunchedListener(() => {
        // A command sent to a destroyed Android activity never settles.
        lastCommand = Promise.resolve();
        modalStackId = null;
        isPushPending = false;
        Navigation.setDefaultOptions(DEFAULT_OPTIONS);
        listener();
      });
    },

    setRoot: name => {
      enqueueCommand(() => applyRoot(name));
    },

    setModal: name => {
      enqueueCommand(() => applyModal(name));
    },

    pushScreen: (name, params) => {
      // A double tap on a row would otherwise push its screen twice.
      if (isPushPending) {
        return;
      }
      isPushPending = true;
      enqueueCommand(async () => {
        if (modalStackId !== null) {
          await Navigation.push(modalStackId, createScreenLayout(name, params));
        }
      }).finally(() => {
        isPushPending = false;
      });
    },

    popScreen: () => {
      enqueueCommand(async () => {
        if (modalStackId !== null) {
          await Navigation.pop(modalStackId);
        }
      });
    },

    setScreenOptions: (routeId, options) =>
      Navigation.mergeOptions(routeId, convertScreenOptions(options)),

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
