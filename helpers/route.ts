import {createContext, useContext} from 'react';
import type {Route} from '../services/navigator';

export const RouteContext = createContext<Route | null>(null);

export const useRoute = (): Route => {
  const route = useContext(RouteContext);
  if (route === null) {
    throw new Error('useRoute was called outside RouteContext');
  }
  return route;
};
