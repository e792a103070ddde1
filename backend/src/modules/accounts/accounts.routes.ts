import { defineRoute } from '../../core/route.js';
import { getAccount } from './accounts.service.js';
import { accountSchema } from './accounts.validation.js';

export const accountRoutes = [
  defineRoute({
    method: 'get',
    path: '/me',
    tag: 'Account',
    summary: 'Get the signed-in user and their organizations',
    authentication: 'session',
    status: 200,
    result: accountSchema,
    handle: ({ context, caller }) => getAccount(context.database, caller.userId),
  }),
];
