import { pipeline } from 'node:stream/promises';

import { stringify } from 'csv-stringify/sync';
import { from as copyFrom } from 'pg-copy-streams';

import type { Database } from '../../core/database.js';
import { type AddressFile, openAddressFile } from './addressFile.js';
import { STAGING_PLANS, toStagingRow } from './staging.js';

const COPY_BATCH_SIZE = 1000;

export interface ImportSummary {
  formatName: string;
  importedCount: number;
  skippedCountByReason: Record<string, number>;
}

type ProgressListener = (summary: ImportSummary) => void;

/** Yields the valid rows as CSV for COPY, and counts every row in `summary`. */
async function* serializeRows(file: AddressFile, summary: ImportSummary, onProgress?: ProgressListener) {
  let batch = [];
  for await (const row of file.rows) {
    if ('skipReason' in row) {
      summary.skippedCountByReason[row.skipReason] = (summary.skippedCountByReason[row.skipReason] ?? 0) + 1;
      continue;
    }
    summary.importedCount++;
    batch.push(toStagingRow(row));
    if (batch.length === COPY_BATCH_SIZE) {
      yield stringify(batch, { quoted_empty: true });
      batch = [];
      onProgress?.(summary);
    }
  }
  yield stringify(batch, { quoted_empty: true });
}

export const formatSkippedCounts = ({ skippedCountByReason }: ImportSummary) =>
  Object.entries(skippedCountByReason).map(([reason, count]) => `${count} skipped: ${reason}`);

/** Imports the file in one transaction, so a failure changes nothing and the server keeps answering meanwhile. */
export async function importAddressFile(
  database: Database,
  filePath: string,
  onProgress?: ProgressListener,
): Promise<ImportSummary> {
  const file = await openAddressFile(filePath);
  const { columnDefinitions, mergeStatements } = STAGING_PLANS[file.format.recordType];
  const summary: ImportSummary = { formatName: file.format.name, importedCount: 0, skippedCountByReason: {} };

  const client = await database.$client.connect();
  try {
    await client.query(`BEGIN; CREATE TEMPORARY TABLE staging (${columnDefinitions}) ON COMMIT DROP`);
    await pipeline(
      serializeRows(file, summary, onProgress),
      client.query(copyFrom('COPY staging FROM STDIN (FORMAT csv)')),
    );
    if (summary.importedCount === 0) throw new Error(['no valid rows', ...formatSkippedCounts(summary)].join('; '));

    // This lock mode admits readers, and makes a concurrent import wait.
    await client.query('LOCK TABLE address_points, postcodes IN SHARE ROW EXCLUSIVE MODE');
    await client.query(`ANALYZE staging; SET LOCAL work_mem = '64MB'; ${mergeStatements}`);
    await client.query('COMMIT');
    return summary;
  } finally {
    // Closing the connection rolls back a transaction that did not commit.
    client.release(true);
  }
}
