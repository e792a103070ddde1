import type { Response } from 'express';
import type { z } from 'zod';

import type { AppContext } from '../../core/context.js';
import type { Queryable } from '../../core/database.js';
import { ApiError } from '../../core/errors.js';
import { describeError } from '../../core/logger.js';
import type { Route } from '../../core/route.js';
import { type FormFailure, renderFormPage, renderInvalidRequestPage, renderRecoveryCodePage } from './auth.pages.js';
import type { Grant } from './auth.service.js';
import {
  type AuthorizationRequest,
  authorizationRequestSchema,
  authorizeQuerySchema,
  type FormName,
} from './auth.validation.js';

interface FormSpec<Fields> extends Pick<Route, 'summary' | 'status'> {
  name: FormName;
  successDescription: string;
  fields: z.ZodType<Fields> & z.ZodObject;
  /** Resolves to undefined when it rejects the fields, which counts as a failed attempt. */
  createGrant(database: Queryable, fields: Fields, codeChallenge: string): Promise<Grant | undefined>;
}

interface Submission {
  values: unknown;
  codeChallenge: string;
  ipAddress: string | undefined;
}

const STATUS_BY_REASON: Record<FormFailure['reason'], number> = {
  'invalid-fields': 400,
  rejected: 400,
  'rate-limited': 429,
  'server-error': 500,
};

const describePage = (description: string) => ({
  description,
  content: { 'text/html': { schema: { type: 'string' as const } } },
});

/** Sends the error page and returns undefined for an invalid request, whose `redirect_uri` is never followed. */
function checkAuthorizationRequest<Parameters extends AuthorizationRequest>(
  { config }: AppContext,
  response: Response,
  parsed: z.ZodSafeParseResult<Parameters>,
): Parameters | undefined {
  if (parsed.success && config.AUTH_REDIRECT_URIS.includes(parsed.data.redirect_uri)) return parsed.data;
  const parameterName = parsed.success ? 'redirect_uri' : parsed.error.issues[0]?.path.join('.');
  response.status(400).send(renderInvalidRequestPage(parameterName));
  return undefined;
}

function buildRedirectUrl(authorization: AuthorizationRequest, grant: Grant): string {
  const url = new URL(authorization.redirect_uri);
  url.searchParams.set('code', grant.authorizationCode);
  url.searchParams.set('state', authorization.state);
  return url.href;
}

async function submitForm<Fields extends { email: string }>(
  { database, attemptLimiter, logger }: AppContext,
  form: FormSpec<Fields>,
  { values, codeChallenge, ipAddress }: Submission,
): Promise<Grant | FormFailure> {
  const fieldsSchema: z.ZodType<Fields> = form.fields;
  const fields = fieldsSchema.safeParse(values);
  if (!fields.success) {
    const issueCodes = Object.fromEntries(fields.error.issues.map((issue) => [issue.path.join('.'), issue.code]));
    return { reason: 'invalid-fields', issueCodes };
  }

  try {
    const attempt = { action: form.name, account: fields.data.email, ipAddress };
    const grant = await attemptLimiter.runAttempt(attempt, () =>
      form.createGrant(database, fields.data, codeChallenge),
    );
    return grant ?? { reason: 'rejected' };
  } catch (error) {
    if (error instanceof ApiError && error.code === 'RATE_LIMITED') return { reason: 'rate-limited' };
    logger.error('form submission failed', { form: form.name, error: describeError(error) });
    return { reason: 'server-error' };
  }
}

/** A person reads the responses of this route and of the form routes, so their errors are pages instead of JSON. */
export const authorizeRoute: Route = {
  method: 'get',
  path: '/auth/authorize',
  tag: 'Sign-in',
  summary: 'Show the sign-in, registration or recovery form',
  description: 'Starts the authorization code flow of RFC 8252 with PKCE. Open it in the system browser.',
  authentication: 'none',
  query: authorizeQuerySchema,
  status: 200,
  otherResponses: { 200: describePage('The form.'), 400: describePage('The authorization request is invalid.') },
  async handleRequest(context, request, response) {
    const query = checkAuthorizationRequest(context, response, authorizeQuerySchema.safeParse(request.query));
    if (!query) return;
    const { form, ...authorization } = query;
    response.send(renderFormPage(form, authorization));
  },
};

export function defineFormRoute<Fields extends { email: string }>(form: FormSpec<Fields>): Route {
  return {
    method: 'post',
    path: `/auth/${form.name}`,
    tag: 'Sign-in',
    summary: form.summary,
    authentication: 'none',
    formBody: authorizationRequestSchema.extend(form.fields.shape),
    status: form.status,
    otherResponses: {
      [form.status]: describePage(form.successDescription),
      400: describePage('The form with its errors, or the page for an invalid authorization request.'),
      429: describePage('The form, after too many failed attempts.'),
      500: describePage('The form, after a server error.'),
    },
    async handleRequest(context, { body: values, ip: ipAddress }, response) {
      const authorization = checkAuthorizationRequest(context, response, authorizationRequestSchema.safeParse(values));
      if (!authorization) return;

      const outcome = await submitForm(context, form, {
        values,
        ipAddress,
        codeChallenge: authorization.code_challenge,
      });
      if ('reason' in outcome) {
        response.status(STATUS_BY_REASON[outcome.reason]);
        response.send(renderFormPage(form.name, authorization, { ...outcome, values }));
      } else if (outcome.recoveryCode) {
        response.send(
          renderRecoveryCodePage(form.name, outcome.recoveryCode, buildRedirectUrl(authorization, outcome)),
        );
      } else {
        response.redirect(303, buildRedirectUrl(authorization, outcome));
      }
    },
  };
}
