import { Mutex } from 'async-mutex';

import type { OverwriteNotice } from '../../domain/outbox/conflicts';
import { type Change, getEntryGroup, type NewEntry, type OutboxEntry } from '../../domain/outbox/entries';
import { describeSubject } from '../../domain/outbox/subject';
import { mergeList, type Workspace } from '../../domain/workspace';
import type { CoreServices } from '../../services/coreServices';
import type { AppStore } from '../createStore';
import type { ScopedStorage } from '../persistence/ScopedStorage';
import { setEntries, setNotices } from '../slices/outbox';

const ENTRY_KEY_PREFIX = 'outbox/';
const NOTICE_KEY_PREFIX = 'notice/';

const getEntryKey = (entry: OutboxEntry) => ENTRY_KEY_PREFIX + entry.sequence;
const parseSequence = (entryKey: string) => Number(entryKey.slice(ENTRY_KEY_PREFIX.length));

type EntryPredicate = (entry: OutboxEntry) => boolean;
type EntryUpdate = (entry: OutboxEntry) => OutboxEntry;

export function matchEntries(entries: readonly OutboxEntry[]): EntryPredicate {
  const sequences = new Set(entries.map(({ sequence }) => sequence));
  return ({ sequence }) => sequences.has(sequence);
}

/** One user's unsent changes and overwrite notices, one storage key each. The store shows a write only after it is stored. */
export class Outbox {
  private readonly mutex = new Mutex();
  private lastSequence = 0;

  constructor(
    private readonly storage: ScopedStorage,
    private readonly store: AppStore,
    private readonly services: CoreServices,
  ) {}

  get entries(): readonly OutboxEntry[] {
    return this.store.getState().outbox.entries;
  }

  private get notices(): readonly OverwriteNotice[] {
    return this.store.getState().outbox.notices;
  }

  /**
   * Must succeed before any other call, so that a new entry cannot take the key of a stored one. A corrupt value is
   * skipped, and keeps its key.
   */
  async load(): Promise<void> {
    const entryKeys = await this.storage.listKeys(ENTRY_KEY_PREFIX);
    const entries = await this.storage.readRecords<OutboxEntry>(entryKeys, ({ payload }) => Boolean(payload));
    const noticeKeys = await this.storage.listKeys(NOTICE_KEY_PREFIX);
    const notices = await this.storage.readRecords<OverwriteNotice>(noticeKeys, ({ field }) => Boolean(field));

    this.lastSequence = entryKeys.reduce((highest, key) => Math.max(highest, parseSequence(key)), 0);
    this.store.dispatch(setEntries(entries.sort((first, second) => first.sequence - second.sequence)));
    this.store.dispatch(setNotices(notices));
  }

  /** Waits for writes in progress, so that an entry that is being undone or discarded is not sent. */
  readEntries(orgId: string): Promise<OutboxEntry[]> {
    return this.mutex.runExclusive(() => this.entries.filter((entry) => entry.orgId === orgId));
  }

  addEntries(workspace: Workspace, changes: readonly Change[]): Promise<OutboxEntry[]> {
    const orgId = workspace.organization.id;
    const createdAt = new Date(this.services.clock.getTime()).toISOString();
    return this.appendEntries(
      changes.map((change) => ({ ...change, orgId, createdAt, subject: describeSubject(change, changes, workspace) })),
    );
  }

  appendEntries(changes: readonly NewEntry[]): Promise<OutboxEntry[]> {
    return this.mutex.runExclusive(async () => {
      const newEntries = changes.map((change, index): OutboxEntry => ({
        ...change,
        sequence: this.lastSequence + index + 1,
        id: this.services.createId(),
        state: 'pending',
        attempts: 0,
        lastError: null,
        nextAttemptAt: null,
      }));
      try {
        await this.writeEntries(newEntries);
      } catch (error) {
        // A failed multiSet can store some of its values, and the user is about to save them again.
        await this.storage.removeValues(newEntries.map(getEntryKey));
        throw error;
      }
      this.lastSequence += newEntries.length;
      this.store.dispatch(setEntries([...this.entries, ...newEntries]));
      return newEntries;
    });
  }

  updateEntries(predicate: EntryPredicate, update: EntryUpdate): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const updatedEntries = this.entries.filter(predicate).map(update);
      await this.writeEntries(updatedEntries);
      this.replaceEntries(updatedEntries);
    });
  }

  /** For state that a restart may lose: the entry is then sent again, and the server repeats its stored result. */
  updateEntriesInMemory(predicate: EntryPredicate, update: EntryUpdate): Promise<void> {
    return this.mutex.runExclusive(() => this.replaceEntries(this.entries.filter(predicate).map(update)));
  }

  acknowledgeEntries(entries: readonly OutboxEntry[]): Promise<void> {
    return this.updateEntriesInMemory(matchEntries(entries), (entry) => ({ ...entry, state: 'acknowledged' }));
  }

  /** Stores `root` as rejected, together with the entries that depend on it. `getRetryId` gives the id that Retry sends. */
  rejectEntry(root: OutboxEntry, code: string, getRetryId = (entry: OutboxEntry) => entry.id): Promise<void> {
    return this.updateEntries(matchEntries(getEntryGroup(root, this.entries)), (entry) => ({
      ...entry,
      id: getRetryId(entry),
      state: 'rejected',
      lastError: entry.sequence === root.sequence ? code : 'DEPENDENCY_REJECTED',
    }));
  }

  /** Resolves to the number of removed entries. A photo's file is deleted after its entry. */
  removeEntries(predicate: EntryPredicate): Promise<number> {
    return this.mutex.runExclusive(async () => {
      const removedEntries = this.entries.filter(predicate);
      if (removedEntries.length === 0) return 0;
      await this.storage.removeValues(removedEntries.map(getEntryKey));
      const isRemoved = matchEntries(removedEntries);
      this.store.dispatch(setEntries(this.entries.filter((entry) => !isRemoved(entry))));
      for (const { op, payload } of removedEntries) {
        if (op === 'media.upload') await this.services.photoFiles.removeFile(payload.fileName);
      }
      return removedEntries.length;
    });
  }

  async addNotices(notices: OverwriteNotice[]): Promise<void> {
    if (notices.length === 0) return;
    await this.storage.writeValues(notices.map((notice) => [NOTICE_KEY_PREFIX + notice.id, JSON.stringify(notice)]));
    this.store.dispatch(setNotices([...mergeList(this.notices, notices)]));
  }

  async removeNotice(noticeId: string): Promise<void> {
    await this.storage.removeValues([NOTICE_KEY_PREFIX + noticeId]);
    this.store.dispatch(setNotices(this.notices.filter(({ id }) => id !== noticeId)));
  }

  private writeEntries(entries: OutboxEntry[]): Promise<void> {
    return this.storage.writeValues(entries.map((entry) => [getEntryKey(entry), JSON.stringify(entry)]));
  }

  private replaceEntries(updatedEntries: OutboxEntry[]): void {
    if (updatedEntries.length === 0) return;
    const entriesBySequence = new Map(updatedEntries.map((entry) => [entry.sequence, entry]));
    this.store.dispatch(setEntries(this.entries.map((entry) => entriesBySequence.get(entry.sequence) ?? entry)));
  }
}
