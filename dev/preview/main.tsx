import './fonts.css';
import './device.css';
import './polyfills';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { createFakeAdapters } from '../fakes';
import { installFontScale } from './fontScale';
import { installOfflineSwitch } from './offlineSwitch';
import { PhoneFrame } from './PhoneFrame';

const MIN_FRAMED_WINDOW_WIDTH = 760;

const apiUrl = process.env.API_URL!;
const root = createRoot(document.getElementById('root')!);
const isInsideFrame = window.frameElement !== null;
// `?insets=phone` renders the app without the frame, but with its safe-area insets.
const hasPhoneInsets = isInsideFrame || new URLSearchParams(location.search).get('insets') === 'phone';

if (!hasPhoneInsets && window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH) {
  root.render(<PhoneFrame apiUrl={apiUrl} />);
} else {
  if (isInsideFrame) installOfflineSwitch();
  installFontScale();
  // A phone has every font offline; a browser fetches each at its first use.
  document.fonts.forEach((font) => void font.load());
  document.documentElement.classList.toggle('phone-insets', hasPhoneInsets);
  root.render(<App adapters={createFakeAdapters()} apiUrl={apiUrl} />);
}
