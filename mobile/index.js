// Hermes lacks crypto.getRandomValues (for uuid), Intl.PluralRules (for i18next) and Array.prototype.toSorted.
import 'react-native-get-random-values';
import 'intl-pluralrules';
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
