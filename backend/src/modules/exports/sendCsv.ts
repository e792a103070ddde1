import { pipeline } from 'node:stream/promises';

import { stringify } from 'csv-stringify';
import type { Response } from 'express';

import { addTextPrefix } from './textPrefix.js';

export type CsvRow = (string | number | null)[];

/** Streams `rows` at the pace of the client. Excel needs the byte order mark to read UTF-8. */
export async function sendCsv(response: Response, fileName: string, rows: AsyncIterable<CsvRow>): Promise<void> {
  const stringifier = stringify({
    bom: true,
    record_delimiter: 'windows',
    quoted_string: true,
    cast: { string: addTextPrefix },
  });
  await pipeline(rows, stringifier, response.attachment(fileName)).catch((error: NodeJS.ErrnoException) => {
    const isClientDisconnect = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!isClientDisconnect) throw error;
  });
}
