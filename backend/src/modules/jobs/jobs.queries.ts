import { desc, isNotNull, sql } from 'drizzle-orm';

import { matchAnyId } from '../../core/bulkWrite.js';
import { definePreparedQuery, type Queryable } from '../../core/database.js';
import { ApiError } from '../../core/errors.js';
import { jobDocuments, jobs } from './jobs.tables.js';
import type { Job } from './jobs.validation.js';

/** The format of `Date.toISOString`, whatever the session's time zone. */
const buildIsoTimeSql = (column: string) => `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

const selectChildren = (table: string, order: string, columns: string) => `array_to_json(ARRAY(
  SELECT child FROM (
    SELECT id, job_id AS "jobId", ${columns} FROM ${table} WHERE job_id = jobs.id ORDER BY ${order}
  ) child
))`;

const SERVICE_ITEM_COLUMNS = `title, done, position, done_by AS "doneBy", ${buildIsoTimeSql('done_at')} AS "doneAt"`;
const NOTE_COLUMNS = `author_id AS "authorId", kind, body, ${buildIsoTimeSql('created_at')} AS "createdAt"`;
const MEDIA_COLUMNS = `uploader_id AS "uploaderId", storage_key AS "storageKey", caption, width, height,
  'done' AS "uploadState", ${buildIsoTimeSql('created_at')} AS "createdAt"`;
const STATUS_EVENT_COLUMNS = `"from", "to", by_user_id AS "byUserId", ${buildIsoTimeSql('"at"')} AS "at", superseded`;

/** The properties of `Job`, selected from a row of `jobs`. */
const JOB_COLUMNS = sql.raw(`
  id, org_id AS "orgId", number, customer_id AS "customerId", bike, address, lat, lng,
  ${buildIsoTimeSql('collection_at')} AS "collectionAt",
  ${buildIsoTimeSql('dropoff_at')} AS "dropoffAt",
  assigned_mechanic_id AS "assignedMechanicId", requirements, report, status, version,
  ${buildIsoTimeSql('created_at')} AS "createdAt",
  ${buildIsoTimeSql('updated_at')} AS "updatedAt",
  ${buildIsoTimeSql('completed_at')} AS "completedAt",
  ${selectChildren('service_items', 'position', SERVICE_ITEM_COLUMNS)} AS "serviceItems",
  ${selectChildren('notes', 'created_at, sequence', NOTE_COLUMNS)} AS notes,
  ${selectChildren('media', 'created_at, id', MEDIA_COLUMNS)} AS media,
  ${selectChildren('status_events', 'position', STATUS_EVENT_COLUMNS)} AS "statusEvents"
`);

const JOB_JSON = sql`(SELECT row_to_json(job)::text FROM (SELECT ${JOB_COLUMNS}) job)`;
const IS_FINISHED = isNotNull(jobs.completedAt);
const STORED_JOB_JSON = sql`(SELECT json FROM ${jobDocuments} WHERE job_id = jobs.id AND ${IS_FINISHED})`;
const HAS_REQUESTED_ID = matchAnyId(jobs.id, sql.placeholder('jobIds'));

/** No index serves IS NOT DISTINCT FROM. With `=`, a plan for an average organization scans all of a large one's jobs. */
const getJobsQuery = definePreparedQuery((database) =>
  database
    .select({ json: sql<string>`coalesce(${STORED_JOB_JSON}, ${JOB_JSON})` })
    .from(jobs)
    .where(sql`org_id IS NOT DISTINCT FROM ${sql.placeholder('orgId')} AND ${HAS_REQUESTED_ID}`)
    .orderBy(desc(jobs.completedAt), desc(jobs.id))
    .prepare('serialized_jobs'),
);

const getRebuildQuery = definePreparedQuery((database) =>
  database
    .insert(jobDocuments)
    .select(sql`SELECT id, ${JOB_JSON} FROM ${jobs} WHERE ${HAS_REQUESTED_ID} AND ${IS_FINISHED}`)
    .onConflictDoUpdate({ target: jobDocuments.jobId, set: { json: sql`excluded.json` } })
    .prepare('rebuild_job_documents'),
);

export async function rebuildJobDocuments(transaction: Queryable, jobIds: string[]): Promise<void> {
  if (jobIds.length > 0) await getRebuildQuery(transaction).execute({ jobIds });
}

/** Returns the JSON text of each `Job`: open jobs first, then the most recently finished. */
export async function listSerializedJobs(database: Queryable, orgId: string, jobIds: string[]): Promise<string[]> {
  if (jobIds.length === 0) return [];
  const rows = await getJobsQuery(database).execute({ orgId, jobIds });
  return rows.map((row) => row.json);
}

export async function listJobsById(database: Queryable, orgId: string, jobIds: string[]): Promise<Job[]> {
  const serializedJobs = await listSerializedJobs(database, orgId, jobIds);
  return serializedJobs.map((json) => JSON.parse(json) as Job);
}

export async function getJob(database: Queryable, orgId: string, jobId: string): Promise<Job> {
  const [job] = await listJobsById(database, orgId, [jobId]);
  if (!job) throw new ApiError('JOB_NOT_FOUND', `job ${jobId} does not exist`);
  return job;
}
