import { publishEvent } from '../events.js';

async function shareFile({ uri, name }) {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

async function shareText(text) {
  publishEvent('textShared', text);
}

export const sharing = { shareFile, shareText };
