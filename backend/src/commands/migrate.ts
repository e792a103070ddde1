import { runCommand } from '../core/command.js';
import { migrateDatabase } from '../core/database.js';

await runCommand(({ database }) => migrateDatabase(database));
