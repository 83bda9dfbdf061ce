import axios from 'axios';

const TIMEOUT_MS = 15_000;
/** The axios config of a request that can change every employee, such as an import of 20,000 rows. */
export const BULK_REQUEST_CONFIG = { timeout: 120_000 };
// A path without a final UUID, such as /wechat-link, names a setting that can be read or set again.
const RECORD_PATH_PATTERN = /\/[0-9a-f-]{36}$/;

/** `status` is undefined when no response arrived; `code` is then "timeout" or "offline". */
export class ApiError extends Error {
  constructor({ status, code, message, fields }) {
    super(`API request failed with status ${status} and code ${code}`);
    this.status = status;
    this.code = code;
    this.serverMessage = message;
    this.fields = fields;
  }
}

function convertAxiosError(error) {
  if (error.response) {
    return new ApiError({ ...error.response.data, status: error.response.status });
  }
  // Android reports an expired timeout as a network error, so the elapsed time identifies it.
  const isTimeout = error.code === 'ETIMEDOUT' || Date.now() >= error.config?.deadline;
  return new ApiError({ code: isTimeout ? 'timeout' : 'offline' });
}

export function buildRequestHeaders({ token, language }) {
  return {
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(language && { 'Accept-Language': language }),
  };
}

/** Returns an axios instance whose requests resolve to the response body and reject with an ApiError. */
export function createHttpClient({
  baseUrl,
  token,
  language,
  onReachabilityChange,
  onUnauthenticated,
  onRecordDeleted,
}) {
  const httpClient = axios.create({
    baseURL: baseUrl,
    timeout: TIMEOUT_MS,
    headers: buildRequestHeaders({ token, language }),
    transitional: { clarifyTimeoutError: true },
  });
  httpClient.interceptors.request.use(config => ({ ...config, deadline: Date.now() + config.timeout }));
  httpClient.interceptors.response.use(
    response => {
      onReachabilityChange?.(true);
      const { method, url } = response.config;
      if (method === 'delete' && RECORD_PATH_PATTERN.test(url)) {
        onRecordDeleted?.(url);
      }
      return response.data;
    },
    axiosError => {
      const error = convertAxiosError(axiosError);
      if (error.code !== 'timeout') {
        onReachabilityChange?.(error.code !== 'offline');
      }
      if (error.status === 401) {
        onUnauthenticated?.();
      }
      throw error;
    },
  );
  return httpClient;
}
