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

  performance.mark('startApp');
  startApp(services);
  root.render(<PreviewApp navigator={navigator} />);
};
