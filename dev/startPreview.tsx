import type {Root} from 'react-dom/client';
import {startApp} from '../navigation/startApp';
import {createDevControls} from './devControls';
import {openStoredDevice} from './deviceStorage';
import {createFakeServices} from './fakeDevice';
import {PreviewApp} from './PreviewApp';
import {PreviewNavigator} from './PreviewNavigator';
import {distributeToAlbums, loadSampleAssets} from './sampleLibrary';

const readCountParameter = (name: string) => {
  const value = new URLSearchParams(location.search).get(name);
  return value !== null && /^\d+$/.test(value) ? Number(value) : null;
};

/** On a phone a touch stays with the view it began on; a browser clicks the screen that replaced it. */
const ignoreClicksAcrossScreens = () => {
  let pressedElement: Element | null = null;
  const recordPress = (event: Event) => {
    pressedElement = event.target as Element;
  };
  const filterClick = (event: MouseEvent) => {
    const isPointerClick = event.detail > 0;
    if (isPointerClick && pressedElement?.closest('.screen[inert]')) {
      event.stopPropagation();
    }
  };
  window.addEventListener('pointerdown', recordPress, {capture: true});
  window.addEventListener('click', filterClick, {capture: true});
};

/** Starts the real app with stand-ins for the phone's services. */
export const startPreview = async (root: Root) => {
  const samples = await loadSampleAssets(readCountParameter('itemCount'));
  const albumCount = readCountParameter('albumCount');
  const assets = albumCount ? distributeToAlbums(samples, albumCount) : samples;

  const device = openStoredDevice();
  const navigator = new PreviewNavigator();
  const services = {...createFakeServices(device, assets), navigator};
  window.devControls = createDevControls(device, services);
  // Inside the phone frame, the control panel is in the parent window.
  window.parent.devControls = window.devControls;

  ignoreClicksAcrossScreens();

  performance.mark('startApp');
  startApp(services);
  root.render(<PreviewApp navigator={navigator} />);
};
