import { z } from 'zod';

import { LIMITS } from '../../core/rules.js';
import { dateTimeSchema, idSchema, nameSchema } from '../../core/validation.js';
import { customerFieldsSchema, newCustomerSchema } from '../customers/customers.validation.js';
import {
  jobFieldsSchema,
  jobStatusSchema,
  noteBodySchema,
  noteKindSchema,
  serviceItemPositionSchema,
} from '../jobs/jobs.validation.js';
import { organizationFieldsSchema } from '../organizations/organizations.validation.js';
import { templateFieldsSchema } from '../templates/templates.validation.js';

function defineOperation<Op extends string, Payload extends z.ZodRawShape>(op: Op, payload: Payload) {
  return z.object({ id: idSchema, op: z.literal(op), createdAt: dateTimeSchema, payload: z.object(payload) });
}

/** For a create with optional fields: a misspelled field is an error, so that its value is not lost. */
function defineStrictOperation<Op extends string, Payload extends z.ZodRawShape>(op: Op, payload: Payload) {
  return defineOperation(op, {}).extend({ payload: z.strictObject(payload) });
}

const jobId = idSchema;
const customerId = idSchema;
const serviceItemId = idSchema;
const templateId = idSchema;

export const operationSchema = z
  .discriminatedUnion('op', [
    defineStrictOperation('job.create', {
      jobId,
      ...jobFieldsSchema.partial().shape,
      customerId,
      serviceItems: z
        .array(z.object({ id: idSchema, title: nameSchema }))
        .max(LIMITS.MAX_SERVICE_ITEMS_PER_JOB)
        .optional(),
    }),
    defineOperation('job.update', {
      jobId,
      changedFields: jobFieldsSchema.partial(),
      baseValues: jobFieldsSchema.partial(),
    }).extend({ version: z.int32().min(0) }),
    defineOperation('job.delete', { jobId }),
    defineOperation('status.change', { jobId, from: jobStatusSchema, to: jobStatusSchema }),
    defineOperation('note.create', { jobId, noteId: idSchema, kind: noteKindSchema, body: noteBodySchema }),
    defineOperation('serviceItem.create', { jobId, serviceItemId, title: nameSchema }),
    defineOperation('serviceItem.rename', { jobId, serviceItemId, title: nameSchema }),
    defineOperation('serviceItem.reorder', { jobId, serviceItemId, position: serviceItemPositionSchema }),
    defineOperation('serviceItem.delete', { jobId, serviceItemId }),
    defineOperation('serviceItem.setDone', { jobId, serviceItemId, done: z.boolean() }),
    defineStrictOperation('customer.create', { customerId, ...newCustomerSchema.shape }),
    defineOperation('customer.update', {
      customerId,
      changedFields: customerFieldsSchema.partial(),
      baseValues: customerFieldsSchema.partial(),
    }),
    defineOperation('customer.delete', { customerId }),
    defineOperation('template.save', { templateId, ...templateFieldsSchema.shape }),
    defineOperation('template.delete', { templateId }),
    defineOperation('organization.update', organizationFieldsSchema.partial().shape),
  ])
  .meta({ id: 'Operation' });

export type Operation = z.infer<typeof operationSchema>;
export type OperationOf<Op extends Operation['op']> = Extract<Operation, { op: Op }>;

/** An operation before it is given its id and time. */
export type OperationContent = { [Op in Operation['op']]: Omit<OperationOf<Op>, 'id' | 'createdAt'> }[Operation['op']];
