import axios, { AxiosError, type AxiosInstance, type AxiosResponse } from 'axios';

import type { CoreServices } from '../coreServices';

const DEFAULT_TIMEOUT_MS = 20_000;

/** A captive portal answers 200 with its own HTML page. */
function rejectHtmlResponse(response: AxiosResponse): AxiosResponse {
  if (!String(response.headers['content-type']).startsWith('text/html')) return response;
  const { config, request } = response;
  throw new AxiosError('response has Content-Type text/html', AxiosError.ERR_BAD_RESPONSE, config, request, response);
}

export function createHttpClient({ apiUrl, httpAdapter }: CoreServices, token?: string): AxiosInstance {
  const http = axios.create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: DEFAULT_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    transitional: { clarifyTimeoutError: true },
  });
  http.interceptors.response.use(rejectHtmlResponse);
  return http;
}
