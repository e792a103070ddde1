import { randomUUID } from 'node:crypto';

import { defineRoute } from '../../core/route.js';
import { requireMember } from '../organizations/access.service.js';
import type { OperationContent } from '../sync/operations.validation.js';
import { executeOperations } from '../sync/sync.service.js';
import { getJob } from './jobs.queries.js';
import {
  jobParamsSchema,
  jobSchema,
  newServiceItemSchema,
  serviceItemChangesSchema,
  serviceItemParamsSchema,
  serviceItemSchema,
} from './jobs.validation.js';
import { requireServiceItem } from './serviceItems.operations.js';

export const jobRoutes = [
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/jobs/{jobId}',
    tag: 'Jobs',
    summary: 'Get a job',
    authentication: 'token',
    params: jobParamsSchema,
    status: 200,
    result: jobSchema,
    async handle({ context, caller, params: { orgId, jobId } }) {
      await requireMember(context.database, caller, orgId);
      return getJob(context.database, orgId, jobId);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/jobs/{jobId}/service-items',
    tag: 'Jobs',
    summary: "List a job's checklist items, in order",
    authentication: 'token',
    params: jobParamsSchema,
    status: 200,
    result: serviceItemSchema.array(),
    async handle({ context, caller, params: { orgId, jobId } }) {
      await requireMember(context.database, caller, orgId);
      const job = await getJob(context.database, orgId, jobId);
      return job.serviceItems;
    },
  }),
  defineRoute({
    method: 'post',
    path: '/orgs/{orgId}/jobs/{jobId}/service-items',
    tag: 'Jobs',
    summary: 'Append a checklist item (managers)',
    authentication: 'token',
    params: jobParamsSchema,
    body: newServiceItemSchema,
    status: 201,
    result: serviceItemSchema,
    async handle({ context, caller, params: { orgId, jobId }, body: { id = randomUUID(), title } }) {
      const payload = { jobId, serviceItemId: id, title };
      const saved = await executeOperations(context, caller, orgId, [{ op: 'serviceItem.create', payload }]);
      return requireServiceItem(saved, payload).item;
    },
  }),
  defineRoute({
    method: 'patch',
    path: '/orgs/{orgId}/jobs/{jobId}/service-items/{serviceItemId}',
    tag: 'Jobs',
    summary: 'Tick a checklist item, or rename or move it (managers)',
    authentication: 'token',
    params: serviceItemParamsSchema,
    body: serviceItemChangesSchema,
    status: 200,
    result: serviceItemSchema,
    async handle({ context, caller, params: { orgId, ...ids }, body: { title, position, done } }) {
      const operations: OperationContent[] = [];
      if (done !== undefined) operations.push({ op: 'serviceItem.setDone', payload: { ...ids, done } });
      if (title !== undefined) operations.push({ op: 'serviceItem.rename', payload: { ...ids, title } });
      if (position !== undefined) operations.push({ op: 'serviceItem.reorder', payload: { ...ids, position } });
      const saved = await executeOperations(context, caller, orgId, operations);
      return requireServiceItem(saved, ids).item;
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/orgs/{orgId}/jobs/{jobId}/service-items/{serviceItemId}',
    tag: 'Jobs',
    summary: 'Delete a checklist item, if it exists (managers)',
    authentication: 'token',
    params: serviceItemParamsSchema,
    status: 204,
    async handle({ context, caller, params: { orgId, ...payload } }) {
      await executeOperations(context, caller, orgId, [{ op: 'serviceItem.delete', payload }]);
    },
  }),
];
