import { defineRoute } from '../../core/route.js';
import { createOrganization } from './organizations.service.js';
import { organizationFieldsSchema, userOrganizationSchema } from './organizations.validation.js';

export const organizationRoutes = [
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
