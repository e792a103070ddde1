import { eq } from 'drizzle-orm';

import { exitWithError, runCommand } from '../core/command.js';
import { replaceRecoveryCode } from '../modules/accounts/accounts.service.js';
import { users } from '../modules/accounts/accounts.tables.js';
import { accountEmailSchema } from '../modules/auth/auth.validation.js';

const email = accountEmailSchema.safeParse(process.argv[2]).data;
if (!email) exitWithError('Usage: npm run account:recovery-code -- <email>');

await runCommand(async ({ database }) => {
  const [user] = await database.select({ id: users.id }).from(users).where(eq(users.authSubject, email));
  if (!user) throw new Error(`No account has the email address ${email}`);
  console.log(await replaceRecoveryCode(database, user.id));
});
