import type { ResponseConfig } from '@asteasolutions/zod-to-openapi';
import type { Request, Response } from 'express';
import type { z } from 'zod';

import { authenticateRequest, type Caller } from '../modules/auth/tokens.service.js';
import type { AppContext } from './context.js';
import { ApiError } from './errors.js';
import { parseInput } from './validation.js';

/** One declaration gives a route its validation, its handler's types and its OpenAPI entry. */
interface RouteSpec<Params = unknown, Query = unknown, Body = unknown, Result = unknown> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** OpenAPI syntax: /orgs/{orgId}. */
  path: string;
  tag: string;
  summary: string;
  description?: string;
  params?: z.ZodType<Params> & z.ZodObject;
  query?: z.ZodType<Query> & z.ZodObject;
  body?: z.ZodType<Body>;
  /** Documented in place of `body`, when the handler validates part of the body itself. */
  documentedBody?: z.ZodType;
  /** Documents a multipart body, which the handler reads after it has authorized the caller. */
  multipartBody?: z.ZodObject;
  /** Documents a URL-encoded form, which the handler validates so that it can show errors in a page. */
  formBody?: z.ZodObject;
  status: number;
  /** Schema of the JSON that the handler returns. */
  result?: z.ZodType<Result>;
  /** Responses that are not described by `status` and `result`, such as files. */
  otherResponses?: Record<number, ResponseConfig>;
}

/** 'token' accepts a session token or an API token; 'session' refuses API tokens. */
export type Authentication = 'none' | 'session' | 'token';

export interface Route extends RouteSpec {
  authentication: Authentication;
  handleRequest(context: AppContext, request: Request, response: Response): Promise<void>;
}

interface HandlerInput<Params, Query, Body> {
  context: AppContext;
  params: Params;
  query: Query;
  body: Body;
  request: Request;
  response: Response;
}

function parseRequest<Params, Query, Body>(spec: RouteSpec<Params, Query, Body>, request: Request) {
  return {
    params: (spec.params && parseInput<Params>(spec.params, request.params)) as Params,
    query: (spec.query && parseInput<Query>(spec.query, request.query)) as Query,
    body: (spec.body && parseInput(spec.body, request.body)) as Body,
  };
}

function sendResult(response: Response, result: unknown): void {
  if (result !== undefined) response.json(result);
  else if (!response.headersSent) response.end();
}

export function defineRoute<Params, Query, Body, Result = void>(
  spec: RouteSpec<Params, Query, Body, Result> & {
    authentication: 'session' | 'token';
    handle(input: HandlerInput<Params, Query, Body> & { caller: Caller }): Promise<NoInfer<Result>>;
  },
): Route {
  return {
    ...spec,
    async handleRequest(context, request, response) {
      const caller = await authenticateRequest(context.database, request.headers.authorization);
      if (spec.authentication === 'session' && caller.tokenOrgId !== null) {
        throw new ApiError('SESSION_REQUIRED', `${spec.path} does not accept an API token`);
      }
      const input = parseRequest(spec, request);
      response.status(spec.status);
      sendResult(response, await spec.handle({ ...input, context, caller, request, response }));
    },
  };
}

export function definePublicRoute<Params, Query, Body, Result = void>(
  spec: RouteSpec<Params, Query, Body, Result> & {
    handle(input: HandlerInput<Params, Query, Body>): Promise<NoInfer<Result>>;
  },
): Route {
  return {
    ...spec,
    authentication: 'none',
    async handleRequest(context, request, response) {
      const input = parseRequest(spec, request);
      response.status(spec.status);
      sendResult(response, await spec.handle({ ...input, context, request, response }));
    },
  };
}
