import { PRIVACY_NOTICE_DATE } from '@lingban/domain/privacy/notice';

export const SESSION_KEY = 'lingban.session';
const LANGUAGE_KEY = 'lingban.language';
const PRIVACY_NOTICE_KEY = 'lingban.agreedPrivacyNotice';

/**
 * Returns the `device.storage` entries that start the app in `language` with the privacy notice agreed to,
 * signed in if `session` is given.
 */
export function buildAppStorage({ session, language }) {
  return {
    [LANGUAGE_KEY]: language,
    [PRIVACY_NOTICE_KEY]: PRIVACY_NOTICE_DATE,
    ...(session && { [SESSION_KEY]: JSON.stringify(session) }),
  };
}
