// The browser preview: the real app against the real server, with stand-ins for the hardware.
//
// Query parameters: `phone` names a simulated phone with its own storage, `view=app` hides the
// control panel, and `apiUrl` and `devApiUrl` replace the addresses of `npm run dev`.
import axios from 'axios';
import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';

import { PreviewDevice } from './device/PreviewDevice';
import { PORTS } from './ports';
import { NarrowPreview, PhoneApp, WidePreview } from './Preview';
import './preview.css';

const MIN_WIDE_WINDOW_WIDTH = 820;
const parameters = new URLSearchParams(location.search);

// Detaches the inactive tabs, as phones do by default. Otherwise they stay focusable.
enableScreens();

function createDevice(): PreviewDevice {
  window.previewDevice = new PreviewDevice({
    apiUrl: parameters.get('apiUrl') ?? `http://localhost:${PORTS.api}`,
    devApiUrl: parameters.get('devApiUrl') ?? `http://localhost:${PORTS.devApi}`,
    phoneName: parameters.get('phone') ?? undefined,
  });
  axios.defaults.adapter = window.previewDevice.network.adapter;
  return window.previewDevice;
}

if (parameters.get('view') === 'app') {
  const device = createDevice();
  registerRootComponent(() => <PhoneApp device={device} />);
} else if (window.innerWidth < MIN_WIDE_WINDOW_WIDTH) {
  const device = createDevice();
  registerRootComponent(() => <NarrowPreview device={device} />);
} else {
  registerRootComponent(WidePreview);
}
