import Config from 'react-native-config';

// Only a debug build can use this default: a release build fails without API_BASE_URL.
const DEFAULT_API_BASE_URL = 'http://localhost:3000';

export function readConfig() {
  const apiBaseUrl = Config.API_BASE_URL || DEFAULT_API_BASE_URL;
  return { apiBaseUrl: apiBaseUrl.trim().replace(/\/+$/, '') };
}
