import { importModules } from '../importModules.js';

const messageModules = await importModules(new URL('./messages/', import.meta.url), '.js');

/** Maps a key to `{ zh, en }`. Each text is a string, or a function of the message's parameters. */
export const messages = new Map();
for (const [key, texts] of messageModules.flatMap(messageModule => Object.entries(messageModule.messages))) {
  if (messages.has(key)) {
    throw new Error(`Message key "${key}" is defined twice`);
  }
  messages.set(key, texts);
}

export function translateMessage(language, key, parameters = {}) {
  const text = messages.get(key)?.[language];
  if (text === undefined) {
    throw new Error(`Message key "${key}" has no text for language "${language}"`);
  }
  return typeof text === 'function' ? text(parameters) : text;
}
