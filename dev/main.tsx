import {createRoot} from 'react-dom/client';
import {PhoneFrame} from './PhoneFrame';
import {startPreview} from './startPreview';

const MIN_FRAMED_SIZE = {width: 900, height: 600};

const root = createRoot(
  document.body.appendChild(document.createElement('main')),
);
const url = new URL(location.href);
const hasFrame =
  url.searchParams.get('frame') !== 'none' &&
  window.innerWidth >= MIN_FRAMED_SIZE.width &&
  window.innerHeight >= MIN_FRAMED_SIZE.height;

if (hasFrame) {
  const appUrl = new URL(url);
  appUrl.searchParams.set('frame', 'none');
  // The frame applies the preset once; a reload must not apply it again.
  url.searchParams.delete('preset');
  history.replaceState(null, '', url);
  root.render(<PhoneFrame appUrl={appUrl} />);
} else {
  startPreview(root);
}
