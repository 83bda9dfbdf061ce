const INVITATION_URL_PATTERN = /^lingban:\/\/join\/([0-9a-z]+)/i;

export function buildInvitationUrl(code) {
  return `lingban://join/${code}`;
}

/** Returns the invitation code, or undefined for any other URL. */
export function parseInvitationUrl(url) {
  return url?.match(INVITATION_URL_PATTERN)?.[1];
}
