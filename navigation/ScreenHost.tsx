import {createElement} from 'react';
import {isRootScreen, type Route, type ScreenName} from '../services/navigator';
import {RenderErrorBoundary} from '../views/recovery/RenderErrorBoundary';
import {GatedScreenFrame} from './GatedScreenFrame';
import {SCREENS} from './screens';

export const ScreenHost = <Name extends ScreenName>({
  route,
}: {
  route: Route<Name>;
}) => {
  const screen = (
    <RenderErrorBoundary>
      {createElement(SCREENS[route.name], route.params)}
    </RenderErrorBoundary>
  );

  return isRootScreen(route.name) ? (
    screen
  ) : (
    <GatedScreenFrame>{screen}</GatedScreenFrame>
  );
};
