import { createRoot } from 'react-dom/client';
import { App } from '@lingban/mobile/src/App.js';
import { browserDevice } from './device/browserDevice.js';
import { blockRequestsWhileOffline } from './device/network.js';
import { publishEvent } from './events.js';
import { updateSettings } from './settings.js';

// Playwright controls the simulated phone through the same two functions as the side panel.
window.preview = { publishEvent, updateSettings };

blockRequestsWhileOffline();
createRoot(document.getElementById('root')).render(<App device={browserDevice} />);
