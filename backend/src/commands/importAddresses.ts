import path from 'node:path';

import { exitWithError, runCommand } from '../core/command.js';
import {
  formatSkippedCounts,
  importAddressFile,
  type ImportSummary,
} from '../modules/addressImport/addressImport.service.js';

const PROGRESS_INTERVAL_ROWS = 20_000;

function printProgress({ importedCount }: ImportSummary): void {
  if (importedCount % PROGRESS_INTERVAL_ROWS === 0) console.log(`Read ${importedCount} rows`);
}

const [fileArgument, ...extraArguments] = process.argv.slice(2);
if (!fileArgument || extraArguments.length > 0) exitWithError('Usage: npm run addresses:import -- <file>');

// npm runs a script in its package's directory, and sets INIT_CWD to the directory where the command was typed.
const filePath = path.resolve(process.env.INIT_CWD ?? '.', fileArgument);

await runCommand(async ({ database }) => {
  const summary = await importAddressFile(database, filePath, printProgress).catch((error: Error) =>
    exitWithError(`Cannot import ${filePath}: ${error.message}. Nothing was changed.`),
  );
  console.log(`Imported ${summary.importedCount} rows (${summary.formatName})`);
  for (const line of formatSkippedCounts(summary)) console.log(line);
});
