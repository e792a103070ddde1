import { randomUUID } from 'node:crypto';

import { defineRoute } from '../../core/route.js';
import { idSchema, organizationParamsSchema } from '../../core/validation.js';
import { requireMember } from '../organizations/access.service.js';
import { executeOperations } from '../sync/sync.service.js';
import { requireCustomer } from '../sync/workingSet.js';
import { getCustomer, listCustomers } from './customers.queries.js';
import { customerFieldsSchema, customerSchema, newCustomerSchema } from './customers.validation.js';

const customerParamsSchema = organizationParamsSchema.extend({ customerId: idSchema });

export const customerRoutes = [
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/customers',
    tag: 'Customers',
    summary: 'List all customers, by name',
    authentication: 'token',
    params: organizationParamsSchema,
    status: 200,
    result: customerSchema.array(),
    async handle({ context, caller, params: { orgId } }) {
      await requireMember(context.database, caller, orgId);
      return listCustomers(context.database, orgId);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/customers/{customerId}',
    tag: 'Customers',
    summary: 'Get a customer',
    authentication: 'token',
    params: customerParamsSchema,
    status: 200,
    result: customerSchema,
    async handle({ context, caller, params: { orgId, customerId } }) {
      await requireMember(context.database, caller, orgId);
      return getCustomer(context.database, orgId, customerId);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/orgs/{orgId}/customers',
    tag: 'Customers',
    summary: 'Create a customer (managers)',
    authentication: 'token',
    params: organizationParamsSchema,
    body: newCustomerSchema.extend({ id: idSchema.optional() }),
    status: 201,
    result: customerSchema,
    async handle({ context, caller, params: { orgId }, body: { id = randomUUID(), ...fields } }) {
      const payload = { customerId: id, ...fields };
      const saved = await executeOperations(context, caller, orgId, [{ op: 'customer.create', payload }]);
      return requireCustomer(saved, id);
    },
  }),
  defineRoute({
    method: 'patch',
    path: '/orgs/{orgId}/customers/{customerId}',
    tag: 'Customers',
    summary: 'Change fields of a customer (managers)',
    authentication: 'token',
    params: customerParamsSchema,
    body: customerFieldsSchema.partial(),
    status: 200,
    result: customerSchema,
    async handle({ context, caller, params: { orgId, customerId }, body }) {
      const payload = { customerId, changedFields: body, baseValues: {} };
      const saved = await executeOperations(context, caller, orgId, [{ op: 'customer.update', payload }]);
      return requireCustomer(saved, customerId);
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/orgs/{orgId}/customers/{customerId}',
    tag: 'Customers',
    summary: 'Delete a customer, if it exists (managers)',
    description: 'A customer who has jobs is refused with 409 CUSTOMER_HAS_JOBS and their `count`.',
    authentication: 'token',
    params: customerParamsSchema,
    status: 204,
    async handle({ context, caller, params: { orgId, customerId } }) {
      await executeOperations(context, caller, orgId, [{ op: 'customer.delete', payload: { customerId } }]);
    },
  }),
];
