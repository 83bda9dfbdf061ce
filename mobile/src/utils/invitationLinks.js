const INVITATION_URL_PATTERN = /^lingban:\/\/join\/([0-9a-z]+)/i;
const REFERRAL_PATH_PATTERN = /\/refer\/[0-9a-z]+$/i;

export function buildInvitationUrl(code) {
  return `lingban://join/${code}`;
}

/** Returns the invitation code, or undefined for any other URL. */
export function parseInvitationUrl(url) {
  return url?.match(INVITATION_URL_PATTERN)?.[1];
}

/** Returns the path of a personal code's public page, or undefined for any other URL. */
export function parseReferralPath(url) {
  return url.match(REFERRAL_PATH_PATTERN)?.[0];
}
