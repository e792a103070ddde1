import { definePublicRoute, defineRoute } from '../../core/route.js';
import { authorizeRoute, defineFormRoute } from './auth.forms.js';
import { authenticateUser, recoverAccount, registerUser } from './auth.service.js';
import {
  codeExchangeSchema,
  recoverySchema,
  registrationSchema,
  sessionSchema,
  signInSchema,
} from './auth.validation.js';
import { exchangeAuthorizationCode, revokeSession } from './sessions.service.js';

const RECOVERY_CODE_PAGE_DESCRIPTION =
  'A page with the new recovery code. Its Continue link is `redirect_uri` with `code` and `state`.';

export const authRoutes = [
  authorizeRoute,
  defineFormRoute({
    name: 'sign-in',
    summary: 'Submit the sign-in form',
    fields: signInSchema,
    status: 303,
    successDescription: 'A redirect to `redirect_uri` with `code` and `state`.',
    createGrant: authenticateUser,
  }),
  defineFormRoute({
    name: 'register',
    summary: 'Create an account',
    fields: registrationSchema,
    status: 200,
    successDescription: RECOVERY_CODE_PAGE_DESCRIPTION,
    createGrant: registerUser,
  }),
  defineFormRoute({
    name: 'recover',
    summary: "Set a new password with a recovery code, and revoke the account's tokens",
    fields: recoverySchema,
    status: 200,
    successDescription: RECOVERY_CODE_PAGE_DESCRIPTION,
    createGrant: recoverAccount,
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/session',
    tag: 'Sign-in',
    summary: 'Exchange an authorization code for a session token',
    description: 'A code works once, within 10 minutes. The token expires 90 days after its last use.',
    body: codeExchangeSchema,
    status: 200,
    result: sessionSchema,
    handle: async ({ context, body }) => ({ token: await exchangeAuthorizationCode(context.database, body) }),
  }),
  defineRoute({
    method: 'delete',
    path: '/auth/session',
    tag: 'Sign-in',
    summary: "Sign out, revoking the caller's session token",
    authentication: 'session',
    status: 204,
    handle: ({ context, caller }) => revokeSession(context.database, caller.tokenId),
  }),
];
