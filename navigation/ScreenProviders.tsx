import type {PropsWithChildren} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {LocalizationProvider} from '../helpers/LocalizationProvider';
import {RouteContext} from '../helpers/route';
import type {Route} from '../services/navigator';
import {type Services, ServicesContext} from '../services/services';
import type {AppStore} from '../store/createStore';

interface ScreenProvidersProps extends PropsWithChildren {
  services: Services;
  store: AppStore;
  route: Route;
}

/** Each screen is its own React root, so each gets the full set of providers. */
export const ScreenProviders = ({
  services,
  store,
  route,
  children,
}: ScreenProvidersProps) => (
  <ServicesContext value={services}>
    <RouteContext value={route}>
      <Provider store={store}>
        <LocalizationProvider>
          <GestureHandlerRootView>
            <SafeAreaProvider>{children}</SafeAreaProvider>
          </GestureHandlerRootView>
        </LocalizationProvider>
      </Provider>
    </RouteContext>
  </ServicesContext>
);
