import { AxiosError } from 'axios';

import { rejectAsOffline } from '../../support/coreServices';
import type { RequestHandler } from './TestNetwork';

export const loseRequest: RequestHandler = ({ config }) => rejectAsOffline(config);

export const loseResponse: RequestHandler = async (request) => {
  await Promise.allSettled([request.send()]);
  return loseRequest(request);
};

export const failWithTimeout: RequestHandler = async ({ config }) => {
  throw new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT, config);
};

/** Neither sends nor fails, like a request on a connection that no longer exists. */
export const hangRequest: RequestHandler = () => new Promise(() => {});

/** Sends two copies at once, and answers with the response to the second. */
export const repeatRequest: RequestHandler = async (request) => {
  const [, response] = await Promise.all([Promise.allSettled([request.send()]), request.send()]);
  return response;
};

function createResponder(status: number, contentType: string, data: string): RequestHandler {
  return async ({ config }) => {
    const response = { status, statusText: '', headers: { 'content-type': contentType }, data, config };
    if (config.validateStatus?.(status)) return response;
    throw new AxiosError(`status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
  };
}

/** Answers with an error of the API, without reaching the backend. */
export const respondWithError = (status: number, code: string) =>
  createResponder(status, 'application/json', JSON.stringify({ code, message: 'injected failure' }));

/** Answers as a proxy or a captive portal does. */
export const respondWithHtml = (status: number) => createResponder(status, 'text/html', '<html></html>');

export const failWithServerError = respondWithError(500, 'INTERNAL_ERROR');

/** `holdResponse` sends the request at once, and delivers its response after `releaseResponse`. */
export function createResponseHold() {
  let releaseResponse = () => {};
  const released = new Promise<void>((resolve) => (releaseResponse = resolve));
  const holdResponse: RequestHandler = (request) => request.send().finally(() => released);
  return { holdResponse, releaseResponse };
}
