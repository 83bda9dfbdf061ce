export const SESSION_KEY = 'lingban.session';
const LANGUAGE_KEY = 'lingban.language';

/** Returns the `device.storage` entries that start the app in `language`, signed in if `session` is given. */
export function buildAppStorage({ session, language }) {
  return { [LANGUAGE_KEY]: language, ...(session && { [SESSION_KEY]: JSON.stringify(session) }) };
}
