import type { AxiosInstance } from 'axios';

import type { OperationEntry, UploadEntry } from '../../domain/outbox/entries';
import type { Account, ChangeFeed, OperationResult, SyncResponse } from '../../types/api.generated';
import type { UploadPart } from '../coreServices';

const LONG_POLL_SECONDS = 25;
const PUSH_TIMEOUT_MS = 30_000;
const PULL_TIMEOUT_MS = 45_000;
/** Enough for a full snapshot or a large file on a weak connection. */
export const TRANSFER_TIMEOUT_MS = 300_000;

export async function fetchAccount(http: AxiosInstance): Promise<Account> {
  return (await http.get<Account>('/me')).data;
}

interface FeedRequest {
  orgId: string;
  /** Undefined requests a snapshot. */
  cursor: string | undefined;
  isLongPoll: boolean;
  signal: AbortSignal;
}

export async function fetchChangeFeed(http: AxiosInstance, request: FeedRequest): Promise<ChangeFeed> {
  const { orgId, cursor, isLongPoll, signal } = request;
  const response = await http.get<ChangeFeed>(`/orgs/${orgId}/jobs`, {
    params: { since: cursor, timeoutSeconds: isLongPoll ? LONG_POLL_SECONDS : undefined },
    timeout: cursor ? PULL_TIMEOUT_MS : TRANSFER_TIMEOUT_MS,
    signal,
  });
  return response.data;
}

export async function postOperations(
  http: AxiosInstance,
  orgId: string,
  entries: OperationEntry[],
  signal: AbortSignal,
): Promise<OperationResult[]> {
  const operations = entries.map((entry) => {
    const { id, op, createdAt, payload } = entry;
    return { id, op, createdAt, payload, version: 'version' in entry ? entry.version : undefined };
  });
  const response = await http.post<SyncResponse>(
    '/sync',
    { orgId, operations },
    { timeout: PUSH_TIMEOUT_MS, validateStatus: (status) => status === 200 || status === 409, signal },
  );
  return response.data.results;
}

interface UploadRequest {
  entry: UploadEntry;
  file: UploadPart;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

export async function postPhoto(
  http: AxiosInstance,
  { entry, file, signal, onProgress }: UploadRequest,
): Promise<void> {
  const { jobId, mediaId, caption, width, height } = entry.payload;
  const form = new FormData();
  form.append('id', mediaId);
  form.append('createdAt', entry.createdAt);
  form.append('width', String(width));
  form.append('height', String(height));
  if (caption) form.append('caption', caption);
  form.append('file', file as Blob);

  await http.postForm(`/jobs/${jobId}/media`, form, {
    timeout: TRANSFER_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    signal,
  });
}
