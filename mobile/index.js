// Hermes has neither crypto.getRandomValues, which uuid needs, nor Array.prototype.toSorted.
import 'react-native-get-random-values';
import 'array.prototype.tosorted/auto';
import './global.css';

import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { device } from './src/device';
import { registerNotificationHandlers } from './src/device/notifications';

function Root() {
  return <App device={device} />;
}

registerNotificationHandlers();
AppRegistry.registerComponent(appName, () => Root);
