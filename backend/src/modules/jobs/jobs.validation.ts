import { z } from 'zod';

import { JOB_STATUSES, NOTE_KINDS } from '../../core/rules.js';
import {
  addressSchema,
  createTextSchema,
  dateTimeSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  organizationParamsSchema,
} from '../../core/validation.js';

export const jobStatusSchema = z.enum(JOB_STATUSES).meta({ id: 'JobStatus' });
export const noteKindSchema = z.enum(NOTE_KINDS).meta({ id: 'NoteKind' });
export const noteBodySchema = createTextSchema('MAX_NOTE_LENGTH').min(1, 'must not be empty');

/** The fields that job.update can change. */
export const jobFieldsSchema = z.strictObject({
  customerId: idSchema,
  bike: createTextSchema('MAX_NAME_LENGTH'),
  address: addressSchema,
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  collectionAt: dateTimeSchema.nullable(),
  dropoffAt: dateTimeSchema.nullable(),
  assignedMechanicId: idSchema.nullable(),
  requirements: createTextSchema('MAX_TEXT_LENGTH'),
  report: createTextSchema('MAX_TEXT_LENGTH'),
});

export const serviceItemSchema = z
  .object({
    id: idSchema,
    jobId: idSchema,
    title: nameSchema,
    done: z.boolean(),
    position: z.int(),
    doneBy: idSchema.nullable(),
    doneAt: dateTimeSchema.nullable(),
  })
  .meta({ id: 'ServiceItem' });

export const serviceItemPositionSchema = z
  .int32()
  .min(0)
  .describe('The new index of the item. An index past the end moves it to the end.');

export const newServiceItemSchema = z.strictObject({ id: idSchema.optional(), title: nameSchema });

export const serviceItemChangesSchema = z
  .strictObject({ title: nameSchema, position: serviceItemPositionSchema, done: z.boolean() })
  .partial()
  .refine((changes) => Object.keys(changes).length > 0, 'must have title, position or done');

export const jobParamsSchema = organizationParamsSchema.extend({ jobId: idSchema });
export const serviceItemParamsSchema = jobParamsSchema.extend({ serviceItemId: idSchema });

const noteSchema = z
  .object({
    id: idSchema,
    jobId: idSchema,
    authorId: idSchema,
    kind: noteKindSchema,
    body: noteBodySchema,
    createdAt: dateTimeSchema,
  })
  .meta({ id: 'Note' });

const mediaSchema = z
  .object({
    id: idSchema,
    jobId: idSchema,
    uploaderId: idSchema,
    storageKey: z.string(),
    caption: z.string().nullable(),
    width: z.int(),
    height: z.int(),
    uploadState: z.enum(['queued', 'uploading', 'done', 'failed']).describe('Always `done` on the server.'),
    createdAt: dateTimeSchema,
  })
  .meta({ id: 'Media' });

const statusEventSchema = z
  .object({
    id: idSchema.describe('The id of the status.change operation.'),
    jobId: idSchema,
    from: jobStatusSchema,
    to: jobStatusSchema,
    byUserId: idSchema,
    at: dateTimeSchema,
    superseded: z.boolean().describe('True when `from` was not the current status, so the status did not change.'),
  })
  .meta({ id: 'StatusEvent' });

export const jobSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    number: z.int(),
    ...jobFieldsSchema.shape,
    status: jobStatusSchema,
    createdAt: dateTimeSchema,
    updatedAt: dateTimeSchema,
    completedAt: dateTimeSchema.nullable(),
    version: z.int().describe('Starts at 1.'),
    serviceItems: z.array(serviceItemSchema).describe('Ordered by `position`, which counts from 0.'),
    notes: z.array(noteSchema).describe('Oldest first.'),
    media: z.array(mediaSchema).describe('Oldest first.'),
    statusEvents: z.array(statusEventSchema).describe('In the order that the server applied them.'),
  })
  .meta({ id: 'Job' });

export type Job = z.infer<typeof jobSchema>;
export type JobFields = z.infer<typeof jobFieldsSchema>;
export type ServiceItem = z.infer<typeof serviceItemSchema>;
