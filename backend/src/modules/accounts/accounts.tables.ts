import { pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { timestamptz } from '../../core/columns.js';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** The lower-case email address. */
  authSubject: text().notNull().unique('users_auth_subject_unique'),
  displayName: text().notNull(),
  phone: text(),
  /** Both hashes are null after the account is deleted. */
  passwordHash: text(),
  recoveryCodeHash: text(),
  createdAt: timestamptz().notNull().defaultNow(),
});
