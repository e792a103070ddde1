import { orderBy } from 'es-toolkit';
import Papa from 'papaparse';

import { countKnownHeaders, HEADER_SEARCH_ROWS } from './columnDetection.js';

const SAMPLE_LENGTH = 64 * 1024;
const CELL_CONTENT = /[^\s,;|"]/;

/**
 * A title line misleads Papa Parse's detection, so it runs on each pair of consecutive lines at the top of `text`.
 * Returns its result for the pair that is most likely the header and the first data row.
 */
export function detectDelimiter(text: string): string | undefined {
  const lines = text
    .slice(0, SAMPLE_LENGTH)
    .split(/\r?\n/)
    .filter((line) => CELL_CONTENT.test(line));
  const candidates = lines.slice(0, HEADER_SEARCH_ROWS).map((_line, index) => {
    const { data, meta } = Papa.parse<string[]>(lines.slice(index, index + 2).join('\n'));
    const [headers = [], cells = []] = data;
    return {
      delimiter: meta.delimiter,
      knownHeaderCount: countKnownHeaders(headers),
      hasEqualWidths: headers.length > 1 && headers.length === cells.length,
    };
  });
  return orderBy(candidates, ['knownHeaderCount', 'hasEqualWidths'], ['desc', 'desc'])[0]?.delimiter;
}
