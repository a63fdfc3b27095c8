import type {AppState} from '../../domain/device';
import {incrementLibraryVersion, updateDevice} from '../device';
import {updateGate} from '../gate';
import type {Thunk} from '../thunk';
import {closeExpiredGate} from './gate';
import {refreshPermissionStatus, removeDeletedAlbums} from './library';
import {completePurchase, reconcilePurchase} from './purchase';
import {refreshSessionState, saveCheckpoint} from './session';
import {refreshTrialDaysLeft} from './trial';

const checkDeadlines = (): Thunk => dispatch => {
  dispatch(refreshSessionState());
  dispatch(closeExpiredGate());
  dispatch(refreshTrialDaysLeft());
};

const handleForeground =
  (): Thunk =>
  (dispatch, _getState, {localeProvider}) => {
    // Runs while the app still counts as hidden, so nothing expired is uncovered.
    dispatch(checkDeadlines());
    dispatch(
      updateDevice({
        appState: 'active',
        languageTag: localeProvider.getLanguageTag(),
      }),
    );
    dispatch(updateGate({resumePendingSinceMs: null}));
    dispatch(refreshPermissionStatus());
    dispatch(reconcilePurchase());
  };

const handleAppStateChange =
  (appState: AppState): Thunk =>
  dispatch => {
    if (appState === 'active') {
      dispatch(handleForeground());
      return;
    }
    if (appState === 'background') {
      dispatch(updateGate({wasBackgrounded: true}));
    }
    dispatch(updateDevice({appState}));
    dispatch(checkDeadlines());
    dispatch(saveCheckpoint());
  };

/** Connects the store to the platform's events for the life of the process. */
export const startListeners = (): Thunk => (dispatch, _getState, services) => {
  dispatch(
    updateDevice({
      appState: services.appLifecycle.getAppState(),
      languageTag: services.localeProvider.getLanguageTag(),
    }),
  );
  services.clock.addTickListener(() => dispatch(checkDeadlines()));
  services.appLifecycle.addChangeListener(appState =>
    dispatch(handleAppStateChange(appState)),
  );
  services.networkMonitor.addChangeListener(networkType =>
    dispatch(updateDevice({networkType})),
  );
  services.billing.addPurchaseListener(token =>
    dispatch(completePurchase(token)),
  );
  services.mediaLibrary.addChangeListener(() => {
    dispatch(incrementLibraryVersion());
    dispatch(refreshPermissionStatus());
    dispatch(removeDeletedAlbums());
  });
};
