import { getSettings, watchSettings } from '../settings.js';

function readPosition() {
  const { position, permissions } = getSettings();
  return permissions.location === 'granted' ? position : null;
}

function watchPosition(listener) {
  listener(readPosition());
  return watchSettings(() => listener(readPosition()));
}

export const location = { getPosition: async () => readPosition(), watchPosition };
