import {AppState as NativeAppState, type AppStateStatus} from 'react-native';
import type {AppState} from '../domain/device';
import type {AppLifecycle} from '../services/device';

/** An unknown status counts as `active`, because no change event has to follow it. */
const convertAppState = (status: AppStateStatus): AppState =>
  status === 'background' || status === 'inactive' ? status : 'active';

export const createAppLifecycle = (): AppLifecycle => ({
  getAppState: () => convertAppState(NativeAppState.currentState),
  addChangeListener: listener => {
    const subscription = NativeAppState.addEventListener('change', status =>
      listener(convertAppState(status)),
    );
    return () => subscription.remove();
  },
});
