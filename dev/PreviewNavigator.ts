import type {ComponentType} from 'react';
import {createEmitter} from '../services/emitter';
import type {
  ModalScreenName,
  Navigator,
  RootScreenName,
  Route,
  ScreenName,
  ScreenOptions,
} from '../services/navigator';

export interface PreviewScreen {
  route: Route;
  options: ScreenOptions | null;
}

/** Holds the root followed by the modal stack. `PreviewApp` draws them. */
export class PreviewNavigator implements Navigator {
  Host: ComponentType<{route: Route}> = () => null;

  private screens: PreviewScreen[] = [];
  private routeCount = 0;
  private backListeners: (() => void)[] = [];
  private readonly changes = createEmitter();
  private readonly closePresses = createEmitter();

  addChangeListener = this.changes.addListener;
  addCloseListener = this.closePresses.addListener;
  pressClose = this.closePresses.emit;
  getScreens = () => this.screens;

  registerScreens(_names: ScreenName[], Host: ComponentType<{route: Route}>) {
    this.Host = Host;
  }

  addLaunchListener(listener: () => void) {
    listener();
  }

  setRoot(name: RootScreenName) {
    this.setScreens([this.createScreen(name)]);
  }

  setModal(name: ModalScreenName | null) {
    const modalScreens = name === null ? [] : [this.createScreen(name)];
    this.setScreens([...this.screens.slice(0, 1), ...modalScreens]);
  }

  pushScreen(name: ScreenName, params: Route['params']) {
    if (this.screens.length > 1) {
      this.setScreens([...this.screens, this.createScreen(name, params)]);
    }
  }

  popScreen() {
    if (this.screens.length > 2) {
      this.setScreens(this.screens.slice(0, -1));
    }
  }

  setScreenOptions(routeId: string, options: ScreenOptions) {
    this.setScreens(
      this.screens.map(screen =>
        screen.route.id === routeId ? {...screen, options} : screen,
      ),
    );
  }

  addBackListener(listener: () => void) {
    this.backListeners.push(listener);
    return () => {
      this.backListeners = this.backListeners.filter(
        other => other !== listener,
      );
    };
  }

  pressHardwareBack() {
    this.backListeners.at(-1)?.();
  }

  private createScreen(
    name: ScreenName,
    params: Route['params'] = {},
  ): PreviewScreen {
    this.routeCount += 1;
    return {route: {id: String(this.routeCount), name, params}, options: null};
  }

  private setScreens(screens: PreviewScreen[]) {
    this.screens = screens;
    this.changes.emit();
  }
}
