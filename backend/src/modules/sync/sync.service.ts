import { randomUUID } from 'node:crypto';

import { and, eq, sql } from 'drizzle-orm';

import { insertRows, matchAnyId } from '../../core/bulkWrite.js';
import type { AppContext } from '../../core/context.js';
import { definePreparedQuery } from '../../core/database.js';
import { ApiError } from '../../core/errors.js';
import { parseInput } from '../../core/validation.js';
import type { Caller } from '../auth/tokens.service.js';
import { updatePins } from '../geocoding/pinUpdates.js';
import { deleteJobFiles } from '../media/mediaFiles.js';
import { type OrganizationWrite, writeOrganization } from '../organizations/access.service.js';
import { applyOperation } from './applyOperation.js';
import { loadWorkingSet } from './loadWorkingSet.js';
import { ConflictError } from './operationRules.js';
import { type Operation, type OperationContent, operationSchema } from './operations.validation.js';
import { saveWorkingSet } from './saveWorkingSet.js';
import { processedOperations } from './sync.tables.js';
import type { OperationResult, SyncRequest } from './sync.validation.js';
import { copyWorkingSet, type WorkingSet } from './workingSet.js';

const MAX_STORED_MESSAGE_LENGTH = 500;

/** A valid operation, or the rejection of an invalid one. */
type BatchEntry = Operation | OperationResult;

function toFailureResult(id: string, error: unknown): OperationResult {
  if (error instanceof ConflictError) return { id, outcome: 'conflict', ...error.current };
  if (!(error instanceof ApiError)) throw error;
  // The message can quote an unknown key of the payload, and jsonb stores neither NUL nor an unpaired surrogate.
  const message = error.message.slice(0, MAX_STORED_MESSAGE_LENGTH).toWellFormed().replaceAll('\0', '\uFFFD');
  return { id, outcome: 'rejected', ...error.toJSON(), message };
}

function parseOperation(input: { id: string }): BatchEntry {
  try {
    return parseInput(operationSchema, input);
  } catch (error) {
    return toFailureResult(input.id, error);
  }
}

function applyEntry(workingSet: WorkingSet, entry: BatchEntry): OperationResult {
  if ('outcome' in entry) return entry;
  try {
    return { id: entry.id, ...applyOperation(workingSet, entry) };
  } catch (error) {
    return toFailureResult(entry.id, error);
  }
}

/** Applies entries in order, up to the first conflict. A repeated operation id gets its first result. */
function applyBatch(workingSet: WorkingSet, entries: BatchEntry[], storedResults: Map<string, OperationResult>) {
  const results: OperationResult[] = [];
  const newResults = new Map<string, OperationResult>();
  for (const entry of entries) {
    const previousResult = storedResults.get(entry.id) ?? newResults.get(entry.id);
    const result = previousResult ?? applyEntry(workingSet, entry);
    results.push(result);
    if (result.outcome === 'conflict') break;
    if (!previousResult) newResults.set(entry.id, result);
  }
  return { results, newResults };
}

const getStoredResultsQuery = definePreparedQuery((database) => {
  const { orgId, id, result } = processedOperations;
  return database
    .select({ result })
    .from(processedOperations)
    .where(and(eq(orgId, sql.placeholder('orgId')), matchAnyId(id, sql.placeholder('ids'))))
    .prepare('stored_results');
});

async function loadStoredResults({ transaction, orgId }: OrganizationWrite, entries: BatchEntry[]) {
  const ids = entries.map((entry) => entry.id);
  const rows = await getStoredResultsQuery(transaction).execute({ orgId, ids });
  return new Map(rows.map(({ result }) => [result.id, result]));
}

/** The phases of every write of operations: load what they refer to, apply them in memory, save the differences. */
async function updateWorkingSet<Output>(
  write: OrganizationWrite,
  operations: Operation[],
  applyChanges: (workingSet: WorkingSet) => Output,
) {
  const stored = await loadWorkingSet(write, operations);
  const current = copyWorkingSet(stored);
  const output = applyChanges(current);
  const { deletedJobIds } = await saveWorkingSet(write, stored, current);
  await updatePins(write, stored, current);
  return { output, current, deletedJobIds };
}

export async function syncOperations(context: AppContext, caller: Caller, { orgId, operations }: SyncRequest) {
  const entries = operations.map(parseOperation);
  const { results, deletedJobIds } = await writeOrganization(context.database, caller, orgId, async (write) => {
    const storedResults = await loadStoredResults(write, entries);
    const newOperations = entries.filter((entry) => 'op' in entry).filter(({ id }) => !storedResults.has(id));
    const { output, deletedJobIds } = await updateWorkingSet(write, newOperations, (workingSet) =>
      applyBatch(workingSet, entries, storedResults),
    );
    const resultRows = [...output.newResults].map(([id, result]) => ({ orgId, id, result }));
    await insertRows(write.transaction, processedOperations, resultRows);
    return { results: output.results, deletedJobIds };
  });
  await Promise.all(deletedJobIds.map((jobId) => deleteJobFiles(context, orgId, jobId)));
  return results;
}

/** Applies the operations of a REST request, all or none, and returns the saved entities. */
export function executeOperations(
  context: AppContext,
  caller: Caller,
  orgId: string,
  contents: OperationContent[],
): Promise<WorkingSet> {
  const operations = contents.map((content) => ({ ...content, id: randomUUID(), createdAt: new Date().toISOString() }));
  return writeOrganization(context.database, caller, orgId, async (write) => {
    const { current } = await updateWorkingSet(write, operations, (workingSet) => {
      for (const operation of operations) applyOperation(workingSet, operation);
    });
    return current;
  });
}
