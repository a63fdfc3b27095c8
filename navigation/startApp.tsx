import type {Services} from '../services/services';
import {type AppStore, createStore} from '../store/createStore';
import {closeGate} from '../store/gate';
import {startListeners} from '../store/thunks/listeners';
import {loadStoredData} from '../store/thunks/storedData';
import {ScreenHost} from './ScreenHost';
import {ScreenProviders} from './ScreenProviders';
import {SCREEN_NAMES} from './screens';
import {syncNavigator} from './syncNavigator';

/** Runs once per process, outside React. */
export const startApp = (services: Services): AppStore => {
  const store = createStore(services);
  const {navigator} = services;

  navigator.registerScreens(SCREEN_NAMES, ({route}) => (
    <ScreenProviders services={services} store={store} route={route}>
      <ScreenHost route={route} />
    </ScreenProviders>
  ));
  navigator.addCloseListener(() => store.dispatch(closeGate()));
  syncNavigator(store, navigator);

  store.dispatch(startListeners());
  store.dispatch(loadStoredData());
  return store;
};
