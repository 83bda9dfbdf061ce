const CLIENT_ERROR_KEYS = {
  offline: 'common.errors.offline',
  timeout: 'common.errors.timeout',
  permission_denied: 'common.errors.permissionDenied',
};

/** Returns the server's refusal as it is, or the app's own text for any other failure. */
export function describeError(t, error) {
  return error.serverMessage ?? t(CLIENT_ERROR_KEYS[error.code] ?? 'common.errors.unexpected');
}
