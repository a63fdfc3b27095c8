import {memo, useSyncExternalStore} from 'react';
import {Icon} from '../components/icons/Icon';
import type {Route, ScreenOptions} from '../services/navigator';
import type {PreviewNavigator} from './PreviewNavigator';

interface NavigatorProps {
  navigator: PreviewNavigator;
}

type TopBarProps = NavigatorProps & NonNullable<ScreenOptions['topBar']>;

const TopBar = ({navigator, title, button}: TopBarProps) => {
  const isBack = button.type === 'back';

  return (
    <header className="top-bar">
      <button
        aria-label={button.label}
        onClick={() =>
          isBack ? navigator.popScreen() : navigator.pressClose()
        }>
        <Icon name={isBack ? 'arrow-left' : 'close'} color="white" />
      </button>
      <h1>{title}</h1>
    </header>
  );
};

// On the phone each screen is its own root, so navigation never re-renders it.
const ScreenContent = memo(
  ({navigator, route}: NavigatorProps & {route: Route}) => (
    <navigator.Host route={route} />
  ),
);

export const PreviewApp = ({navigator}: NavigatorProps) => {
  const screens = useSyncExternalStore(
    navigator.addChangeListener,
    navigator.getScreens,
  );

  return screens.map(({route, options}, index) => (
    <section
      key={route.id}
      className="screen"
      inert={index < screens.length - 1}>
      {options?.topBar && <TopBar navigator={navigator} {...options.topBar} />}
      <ScreenContent navigator={navigator} route={route} />
    </section>
  ));
};
