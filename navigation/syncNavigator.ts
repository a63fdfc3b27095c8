import type {
  ModalScreenName,
  Navigator,
  RootScreenName,
} from '../services/navigator';
import type {AppStore} from '../store/createStore';
import {selectModalScreen, selectRootScreen} from './screenSelectors';

/**
 * Derives the root and the modal from the store. No screen sets either, so
 * none can open a gated screen or leave the viewer.
 */
export const syncNavigator = (store: AppStore, navigator: Navigator): void => {
  let isLaunched = false;
  let currentRoot: RootScreenName | null = null;
  let currentModal: ModalScreenName | null = null;

  const applyState = () => {
    const root = selectRootScreen(store.getState());
    const modal = selectModalScreen(store.getState());
    if (!isLaunched || root === null) {
      return;
    }
    if (root !== currentRoot) {
      currentRoot = root;
      currentModal = null;
      navigator.setRoot(root);
    }
    if (modal !== currentModal) {
      currentModal = modal;
      navigator.setModal(modal);
    }
  };

  // The microtask skips the intermediate states of a thunk with several actions.
  store.subscribe(() => Promise.resolve().then(applyState));
  navigator.addLaunchListener(() => {
    isLaunched = true;
    currentRoot = null;
    applyState();
  });
};
