import { type AxiosAdapter, AxiosError, CanceledError, type InternalAxiosRequestConfig } from 'axios';

import type { ErrorCode } from '../../types/api.generated';
import { rejectAsOffline } from './coreServices';

export interface StubRequest {
  /** Method and path: "POST /orgs". */
  route: string;
  params: Record<string, unknown>;
  body: unknown;
}

/** Returns the response body, an ErrorResponse, or a promise of either. */
export type RouteHandler = (request: StubRequest) => unknown;

export class ErrorResponse {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    readonly field?: string,
  ) {}
}

/** A handler whose request stays open until the app aborts it. */
export const withholdResponse = () => new Promise<never>(() => {});

function raceWithAbort(result: unknown, { signal }: InternalAxiosRequestConfig): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const rejectAsCanceled = () => reject(new CanceledError());
    signal?.addEventListener?.('abort', rejectAsCanceled);
    Promise.resolve(result)
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener?.('abort', rejectAsCanceled));
  });
}

/** An axios adapter with canned responses. A route without a handler fails as if there were no connection. */
export class StubServer {
  isReachable = true;
  private readonly requests: StubRequest[] = [];

  constructor(readonly routes: Record<string, RouteHandler | undefined>) {}

  listRequests(route: string): StubRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  handleRequest: AxiosAdapter = async (config) => {
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    const handler = this.routes[route];
    if (!handler || !this.isReachable) return rejectAsOffline(config);

    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { route, params: config.params ?? {}, body };
    this.requests.push(request);

    const data = await raceWithAbort(handler(request), config);
    const response = { data, status: 200, statusText: '', headers: {}, config };
    if (!(data instanceof ErrorResponse)) return response;
    throw new AxiosError(data.code, AxiosError.ERR_BAD_RESPONSE, config, null, { ...response, status: data.status });
  };
}
