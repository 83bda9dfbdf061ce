import axios from 'axios';
import { SESSION_KEY } from '../appStorage.js';
import { config } from '../config.js';

export function getSessionToken() {
  return JSON.parse(localStorage.getItem(SESSION_KEY))?.token;
}

/** Calls the /dev routes as the user who is signed in to the app. Its methods resolve to the response body. */
export const devApi = axios.create({ baseURL: `${config.apiBaseUrl}/dev` });

devApi.interceptors.request.use(request => {
  const token = getSessionToken();
  request.headers.setAuthorization(token && `Bearer ${token}`);
  return request;
});

devApi.interceptors.response.use(response => response.data);
