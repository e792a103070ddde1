import { randomUUID } from 'node:crypto';

import type { OverwriteNotice } from '../../domain/outbox/conflicts';
import type { Change, ChangeOf, OutboxEntry } from '../../domain/outbox/entries';
import type {
  Customer,
  Job,
  JobStatus,
  Media,
  Member,
  Note,
  Organization,
  ServiceItem,
  StatusEvent,
  Template,
  User,
} from '../../domain/types';
import { createWorkspace, type Workspace } from '../../domain/workspace';
import type { ChangeFeed } from '../../types/api.generated';

/** The defaults of every builder, so that built entities belong together. */
export const ORG_ID = '00000000-0000-4000-8000-000000000001';
export const USER_ID = '00000000-0000-4000-8000-000000000002';
export const CREATED_AT = '2026-03-02T09:00:00.000Z';

export function buildUser(fields: Partial<User> = {}): User {
  const defaults = { email: 'mia@example.com', displayName: 'Mia Okafor', phone: null, createdAt: CREATED_AT };
  return { id: USER_ID, ...defaults, ...fields };
}

export function buildOrganization(fields: Partial<Organization> = {}): Organization {
  const defaults = { name: 'Canal Street Cycles', createdBy: USER_ID, createdAt: CREATED_AT };
  return { id: ORG_ID, defaultScope: 'all', ...defaults, ...fields };
}

export function buildMember(fields: Partial<Member> = {}): Member {
  const defaults = { userId: USER_ID, active: true, displayName: 'Mia Okafor', phone: null };
  // A user has one membership, so a second build for the same user replaces the first in a change feed.
  return { id: fields.userId ?? USER_ID, orgId: ORG_ID, role: 'manager', ...defaults, ...fields };
}

export function buildCustomer(fields: Partial<Customer> = {}): Customer {
  const defaults = { name: 'Nora Whitfield', phone: '', email: null, address: '', lat: null, lng: null };
  return { id: randomUUID(), orgId: ORG_ID, ...defaults, ...fields };
}

export function buildJob(fields: Partial<Job> = {}): Job {
  return {
    id: randomUUID(),
    orgId: ORG_ID,
    number: 1,
    customerId: randomUUID(),
    bike: 'Brompton C Line',
    address: '',
    lat: null,
    lng: null,
    collectionAt: null,
    dropoffAt: null,
    assignedMechanicId: null,
    requirements: '',
    report: '',
    status: 'booked',
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    completedAt: null,
    version: 1,
    serviceItems: [],
    notes: [],
    media: [],
    statusEvents: [],
    ...fields,
  };
}

export function buildServiceItem(fields: Partial<ServiceItem> = {}): ServiceItem {
  const defaults = { title: 'Replace chain', done: false, position: 0, doneBy: null, doneAt: null };
  return { id: randomUUID(), jobId: randomUUID(), ...defaults, ...fields };
}

export function buildNote(fields: Partial<Note> = {}): Note {
  const defaults = { authorId: USER_ID, body: 'Rear hub is loose', createdAt: CREATED_AT };
  return { id: randomUUID(), jobId: randomUUID(), kind: 'internal', ...defaults, ...fields };
}

export function buildMedia(fields: Partial<Media> = {}): Media {
  const defaults = { uploaderId: USER_ID, caption: null, width: 2048, height: 1536, createdAt: CREATED_AT };
  return { id: randomUUID(), jobId: randomUUID(), storageKey: 'photo', uploadState: 'done', ...defaults, ...fields };
}

export function buildStatusEvent(fields: Partial<StatusEvent> = {}): StatusEvent {
  const defaults = { byUserId: USER_ID, at: CREATED_AT, superseded: false };
  return { id: randomUUID(), jobId: randomUUID(), from: 'booked', to: 'collected', ...defaults, ...fields };
}

export function buildTemplate(fields: Partial<Template> = {}): Template {
  return { id: randomUUID(), orgId: ORG_ID, name: 'Basic service', itemTitles: ['Check brakes'], ...fields };
}

type FeedFields = Partial<Omit<ChangeFeed, 'jobs'>> & { jobs?: Job[] };

export function buildChangeFeed(fields: FeedFields = {}): ChangeFeed {
  const defaults = { jobs: [], customers: [], members: [buildMember()], templates: [], deletedIds: [] };
  return { cursor: randomUUID(), organization: buildOrganization(), ...defaults, ...fields } as ChangeFeed;
}

export function buildWorkspace(fields: FeedFields = {}): Workspace {
  return createWorkspace(buildChangeFeed(fields));
}

let lastSequence = 0;

/** Each entry gets a higher `sequence` than the one built before it. */
export function buildEntry<Content extends Change>(change: Content, fields: Partial<OutboxEntry> = {}) {
  return {
    ...change,
    sequence: ++lastSequence,
    id: randomUUID(),
    orgId: ORG_ID,
    subject: '#1 Nora Whitfield',
    createdAt: CREATED_AT,
    state: 'pending',
    attempts: 0,
    lastError: null,
    nextAttemptAt: null,
    ...fields,
  } as Content & OutboxEntry;
}

export function buildNoteCreate(jobId: string, body = 'Rear hub is loose'): ChangeOf<'note.create'> {
  return { op: 'note.create', payload: { jobId, noteId: randomUUID(), kind: 'internal', body } };
}

export function buildStatusChange(jobId: string, from: JobStatus, to: JobStatus): ChangeOf<'status.change'> {
  return { op: 'status.change', payload: { jobId, from, to } };
}

export function buildCustomerCreate(name = 'Nora Whitfield'): ChangeOf<'customer.create'> {
  return { op: 'customer.create', payload: { customerId: randomUUID(), name } };
}

export function buildJobCreate(fields: Partial<ChangeOf<'job.create'>['payload']> = {}): ChangeOf<'job.create'> {
  return { op: 'job.create', payload: { jobId: randomUUID(), customerId: randomUUID(), ...fields } };
}

export function buildPhotoUpload(jobId: string, fileName = 'photo.jpg'): ChangeOf<'media.upload'> {
  return {
    op: 'media.upload',
    payload: { jobId, mediaId: randomUUID(), fileName, caption: null, width: 2048, height: 1536 },
  };
}

export function buildNotice(fields: Partial<OverwriteNotice> = {}): OverwriteNotice {
  const header = {
    id: randomUUID(),
    orgId: ORG_ID,
    entityId: randomUUID(),
    subject: '#1 Nora Whitfield',
    createdAt: CREATED_AT,
  };
  const lostChange = { entityType: 'job', field: 'requirements', lostValues: { requirements: 'Fit new tyres' } };
  return { ...header, ...lostChange, ...fields } as OverwriteNotice;
}
