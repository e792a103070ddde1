import { defineRoute } from '../../core/route.js';
import { isTokenInScope } from './access.service.js';
import { createOrganization, listUserOrganizations } from './organizations.service.js';
import { organizationFieldsSchema, userOrganizationSchema } from './organizations.validation.js';

export const organizationRoutes = [
  defineRoute({
    method: 'get',
    path: '/orgs',
    tag: 'Organizations',
    summary: 'List the organizations that the token can access',
    description: 'An API token gets its one organization.',
    authentication: 'token',
    status: 200,
    result: userOrganizationSchema.array(),
    async handle({ context, caller }) {
      const organizations = await listUserOrganizations(context.database, caller.userId);
      return organizations.filter(({ id }) => isTokenInScope(caller, id));
    },
  }),
  defineRoute({
    method: 'post',
    path: '/orgs',
    tag: 'Organizations',
    summary: 'Create an organization, with the caller as its manager',
    authentication: 'session',
    body: organizationFieldsSchema.pick({ name: true }),
    status: 201,
    result: userOrganizationSchema,
    handle: ({ context, caller, body }) => createOrganization(context.database, caller, body.name),
  }),
];
