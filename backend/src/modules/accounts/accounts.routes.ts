import { defineRoute } from '../../core/route.js';
import { deleteAccount } from './accountDeletion.service.js';
import {
  changePassword,
  confirmPassword,
  getAccount,
  replaceOwnRecoveryCode,
  updateProfile,
} from './accounts.service.js';
import {
  accountSchema,
  passwordChangeSchema,
  passwordConfirmationSchema,
  profileChangesSchema,
  recoveryCodeSchema,
} from './accounts.validation.js';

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
  defineRoute({
    method: 'patch',
    path: '/me',
    tag: 'Account',
    summary: "Change the signed-in user's name or phone number",
    authentication: 'session',
    body: profileChangesSchema,
    status: 200,
    result: accountSchema,
    handle: ({ context, caller, body }) => updateProfile(context.database, caller, body),
  }),
  defineRoute({
    method: 'post',
    path: '/me/password',
    tag: 'Account',
    summary: 'Change the password',
    description: "Revokes the account's other sessions and its API tokens.",
    authentication: 'session',
    body: passwordChangeSchema,
    status: 204,
    async handle({ context, caller, body, request }) {
      const confirmation = { field: 'currentPassword', password: body.currentPassword, ipAddress: request.ip };
      await confirmPassword(context, caller, confirmation);
      await changePassword(context.database, caller, body.newPassword);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/me/recovery-code',
    tag: 'Account',
    summary: 'Replace the recovery code',
    authentication: 'session',
    body: passwordConfirmationSchema,
    status: 200,
    result: recoveryCodeSchema,
    async handle({ context, caller, body, request }) {
      await confirmPassword(context, caller, { field: 'password', password: body.password, ipAddress: request.ip });
      return { recoveryCode: await replaceOwnRecoveryCode(context.database, caller) };
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/me',
    tag: 'Account',
    summary: 'Delete the account',
    description:
      'Anonymizes the user and keeps their past work. An organization with no other member is deleted with its ' +
      'media. The only manager of an organization with other members gets LAST_MANAGER.',
    authentication: 'session',
    body: passwordConfirmationSchema,
    status: 204,
    async handle({ context, caller, body, request }) {
      await confirmPassword(context, caller, { field: 'password', password: body.password, ipAddress: request.ip });
      await deleteAccount(context, caller);
    },
  }),
];
