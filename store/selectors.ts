import { createSelector } from '@reduxjs/toolkit';

import { getEntityId, isQueued } from '../domain/outbox/entries';
import { replayOutbox } from '../domain/outbox/replay';
import { compareText } from '../domain/text';
import type { RootState } from './createStore';

export const selectUserId = (state: RootState) => state.account.userId;
export const selectActiveOrgId = (state: RootState) => state.account.activeOrgId;

export const selectActiveOrganization = ({ account }: RootState) =>
  account.activeOrgId === null ? undefined : account.organizations[account.activeOrgId];

export const selectRole = (state: RootState) => selectActiveOrganization(state)?.role ?? 'mechanic';
export const selectIsManager = (state: RootState) => selectRole(state) === 'manager';

const selectActiveCache = ({ account, caches }: RootState) =>
  account.activeOrgId === null ? undefined : caches[account.activeOrgId];

export const selectActiveEntries = createSelector(
  [(state: RootState) => state.outbox.entries, selectActiveOrgId],
  (entries, orgId) => entries.filter((entry) => entry.orgId === orgId),
);

/** The active organization's data with unsent changes applied; undefined until its cache or first snapshot is loaded. */
export const selectWorkspace = createSelector(
  [selectActiveCache, selectActiveEntries, selectUserId],
  (cache, entries, userId) => cache && replayOutbox(cache, entries, userId),
);

export const selectJobs = (state: RootState) => selectWorkspace(state)?.jobs;
export const selectCustomers = (state: RootState) => selectWorkspace(state)?.customers;
export const selectJob = (state: RootState, jobId: string) => selectJobs(state)?.get(jobId);
export const selectCustomer = (state: RootState, customerId: string) => selectCustomers(state)?.get(customerId);

/** A job can also be missing because a new snapshot left it out, or because its creation was rejected. */
export const selectIsJobDeleted = (state: RootState, jobId: string) =>
  selectWorkspace(state)?.deletedIds.includes(jobId) ?? false;

export const selectOpenJobs = createSelector(
  [selectJobs],
  (jobs) => jobs?.getAll().filter(({ completedAt }) => completedAt === null) ?? [],
);

export const selectOpenJobCount = (state: RootState, userId: string) =>
  selectOpenJobs(state).filter(({ assignedMechanicId }) => assignedMechanicId === userId).length;

export const selectMembers = (state: RootState) => selectActiveCache(state)?.members;

export const selectActiveMembers = createSelector([selectMembers], (members = []) =>
  members.filter(({ active }) => active),
);

/** Also finds a removed member. */
export const selectMember = (state: RootState, userId: string | null) =>
  selectMembers(state)?.find((member) => member.userId === userId);

const selectPendingIds = createSelector([selectActiveEntries], (entries) => {
  const pendingIds = new Set<string>();
  for (const entry of entries.filter(isQueued)) {
    pendingIds.add(getEntityId(entry));
    if (entry.op === 'note.create') pendingIds.add(entry.payload.noteId);
  }
  return pendingIds;
});

/** True while the job, customer, template or note with `id` has a change that the server has not confirmed. */
export const selectIsPending = (state: RootState, id: string) => selectPendingIds(state).has(id);

/** The error code of the active organization's last pull: null after a success, undefined before the first result. */
export const selectSyncError = ({ account, connection }: RootState) =>
  account.activeOrgId === null ? null : connection.syncErrors[account.activeOrgId];

export const selectOrganizations = createSelector(
  [(state: RootState) => state.account.organizations],
  (organizations) => Object.values(organizations).sort((first, second) => compareText(first.name, second.name)),
);

export const selectTemplates = createSelector(
  [(state: RootState) => selectWorkspace(state)?.templates],
  (templates = []) => [...templates].sort((first, second) => compareText(first.name, second.name)),
);
