import { Agent } from 'node:http';
import { setImmediate } from 'node:timers/promises';

import axios, { type AxiosAdapter, type AxiosResponse, CanceledError, type InternalAxiosRequestConfig } from 'axios';

type RequestKind = 'push' | 'pull' | 'longPoll' | 'upload' | 'other';

export interface TestRequest {
  kind: RequestKind;
  config: InternalAxiosRequestConfig;
  /** Sends the request to the backend. Each call sends it again. */
  send(): Promise<AxiosResponse>;
}

export type RequestHandler = (request: TestRequest) => Promise<AxiosResponse>;

export const sendRequest: RequestHandler = (request) => request.send();

function getRequestKind({ url = '', params }: InternalAxiosRequestConfig): RequestKind {
  if (url === '/sync') return 'push';
  if (url.endsWith('/media')) return 'upload';
  if (url.endsWith('/jobs')) return params.timeoutSeconds ? 'longPoll' : 'pull';
  return 'other';
}

/** The connection between one device and the backend, on which a test injects faults. */
export class TestNetwork {
  readonly requests: TestRequest[] = [];
  /** Handles every request for which no handler of its kind is set. */
  defaultHandler = sendRequest;
  /** While false, a long poll is never answered, so that the device pulls only when the test makes it. */
  isLongPollEnabled = false;
  private readonly handlers = new Map<RequestKind, RequestHandler>();
  private readonly activeSends = new Set<Promise<unknown>>();

  constructor(public backendUrl: string) {}

  readonly adapter: AxiosAdapter = (config) => {
    const kind = getRequestKind(config);
    const request = { kind, config, send: () => this.send(kind, config) };
    const signal = config.signal as AbortSignal | undefined;
    this.requests.push(request);
    return new Promise((resolve, reject) => {
      const cancel = () => reject(new CanceledError());
      signal?.addEventListener('abort', cancel);
      if (kind === 'longPoll' && !this.isLongPollEnabled) return;
      const handler = this.handlers.get(kind) ?? this.defaultHandler;
      void handler(request)
        .then(resolve, reject)
        .finally(() => signal?.removeEventListener('abort', cancel));
    });
  };

  intercept(kind: RequestKind, handler: RequestHandler): void {
    this.handlers.set(kind, handler);
  }

  interceptOnce(kind: RequestKind, handler: RequestHandler): void {
    this.intercept(kind, (request) => {
      this.handlers.delete(kind);
      return handler(request);
    });
  }

  clearFaults(): void {
    this.handlers.clear();
    this.defaultHandler = sendRequest;
  }

  countRequests(kind: RequestKind): number {
    return this.requests.filter((request) => request.kind === kind).length;
  }

  /** Returns the operation ids of each push, in order. */
  listPushedIds(): string[][] {
    return this.requests
      .filter(({ kind }) => kind === 'push')
      .map(({ config }) => JSON.parse(config.data).operations.map(({ id }: { id: string }) => id));
  }

  /** Storage and timers are in memory, so the device is idle once a turn of the event loop starts no request. */
  async waitUntilIdle(): Promise<void> {
    do {
      await Promise.allSettled(this.activeSends);
      await setImmediate();
    } while (this.activeSends.size > 0);
  }

  /** An abort ends only a long poll. Any other request still reaches the backend, as it can from a phone. */
  private async send(kind: RequestKind, config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const isLongPoll = kind === 'longPoll';
    const response = axios.getAdapter('http')({
      ...config,
      baseURL: this.backendUrl,
      headers: config.headers.concat(),
      // A reused socket that the backend has just closed would add a fault that the test did not inject.
      httpAgent: new Agent({ keepAlive: false }),
      proxy: false,
      signal: isLongPoll ? config.signal : undefined,
    });
    if (!isLongPoll) this.activeSends.add(response);
    return response.finally(() => this.activeSends.delete(response));
  }
}
