import { rm } from 'node:fs/promises';
import path from 'node:path';

import type { AppContext } from '../../core/context.js';
import { describeError } from '../../core/logger.js';

/** Runs after the commit that deleted the rows, so a failure is logged and does not fail the request. */
async function deleteDirectory({ config, logger }: AppContext, ...segments: string[]): Promise<void> {
  const directory = path.resolve(config.MEDIA_DIRECTORY, ...segments);
  await rm(directory, { recursive: true, force: true }).catch((error: unknown) => {
    logger.error('media deletion failed', { directory, error: describeError(error) });
  });
}

export const deleteJobFiles = (context: AppContext, orgId: string, jobId: string) =>
  deleteDirectory(context, orgId, jobId);

export const deleteOrganizationFiles = (context: AppContext, orgId: string) => deleteDirectory(context, orgId);
