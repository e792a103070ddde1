import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { Eta } from 'eta';
import express, { Router } from 'express';
import helmet from 'helmet';

import { LIMITS } from '../../core/rules.js';
import { FAILURE_WINDOW_MINUTES } from './attemptLimiter.js';
import type { AuthorizationRequest, FormName } from './auth.validation.js';

const VIEWS_DIRECTORY = fileURLToPath(new URL('../../../views', import.meta.url));
const ASSETS_DIRECTORY = fileURLToPath(new URL('../../../public', import.meta.url));
const FONT_DIRECTORY = path.dirname(createRequire(import.meta.url).resolve('@fontsource/poppins'));

const eta = new Eta({ views: VIEWS_DIRECTORY, cache: true });

/** Why a submitted form is shown again. The views hold the text for each case. */
export interface FormFailure {
  reason: 'invalid-fields' | 'rejected' | 'rate-limited' | 'server-error';
  /** The Zod issue code of each invalid field. */
  issueCodes?: Record<string, string>;
}

export function renderFormPage(
  formName: FormName,
  authorization: AuthorizationRequest,
  submission?: FormFailure & { values: Record<string, unknown> },
): string {
  return eta.render(formName, {
    ...submission,
    authorization,
    limits: { ...LIMITS, FAILURE_WINDOW_MINUTES },
    getFormUrl: (form: FormName) => `authorize?${new URLSearchParams({ ...authorization, form })}`,
  });
}

export function renderRecoveryCodePage(formName: FormName, recoveryCode: string, continueUrl: string): string {
  return eta.render('recovery-code', { formName, recoveryCode, continueUrl });
}

export function renderInvalidRequestPage(parameterName: string | undefined): string {
  return eta.render('invalid-request', { parameterName });
}

/** A URI with a custom scheme has no origin, so its Content Security Policy source is the scheme. */
function toPolicySource(redirectUri: string): string {
  const { origin, protocol } = new URL(redirectUri);
  return origin === 'null' ? protocol : origin;
}

/** Returns the headers, form parser and static files of the sign-in pages, to mount at /auth. */
export function createAuthPageMiddleware(redirectUris: string[]): Router {
  const router = Router();
  // Browsers apply form-action to the redirect that follows a submission.
  const formAction = ["'self'", ...redirectUris.map(toPolicySource)];
  router.use(helmet.contentSecurityPolicy({ directives: { formAction, upgradeInsecureRequests: null } }));
  // A browser client opens these pages in a popup, which returns the redirect through window.opener.
  router.use(helmet.crossOriginOpenerPolicy({ policy: 'unsafe-none' }));
  router.use(express.urlencoded());
  router.use('/assets', express.static(ASSETS_DIRECTORY));
  router.use('/fonts', express.static(FONT_DIRECTORY, { maxAge: '30 days' }));
  return router;
}
