import { z } from 'zod';

import { LIMITS } from '../../core/rules.js';
import { createTextSchema, emailSchema, nameSchema } from '../../core/validation.js';

export const accountEmailSchema = emailSchema.toLowerCase().normalize();
export const passwordSchema = z.string().min(1).max(LIMITS.MAX_PASSWORD_LENGTH);
export const newPasswordSchema = z.string().min(LIMITS.MIN_PASSWORD_LENGTH).max(LIMITS.MAX_PASSWORD_LENGTH);
export const readableCodeSchema = createTextSchema('MAX_NAME_LENGTH')
  .min(1, 'must not be empty')
  .describe('Letter case, spaces and dashes are ignored.');

export const authorizationRequestSchema = z.object({
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
  state: z.string().regex(/^[ -~]{1,512}$/),
  redirect_uri: z.string().describe('One of AUTH_REDIRECT_URIS.'),
});

const formNameSchema = z.enum(['sign-in', 'register', 'recover']);

export const authorizeQuerySchema = authorizationRequestSchema.extend({ form: formNameSchema.default('sign-in') });

export const signInSchema = z.object({ email: accountEmailSchema, password: passwordSchema });

export const registrationSchema = z.object({
  displayName: nameSchema,
  email: accountEmailSchema,
  password: newPasswordSchema,
});

export const recoverySchema = z.object({
  email: accountEmailSchema,
  recoveryCode: readableCodeSchema,
  password: newPasswordSchema.describe('The new password.'),
});

export const codeExchangeSchema = z.object({
  code: z.string().min(1),
  codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/, 'must be 43 to 128 unreserved URI characters'),
});

export const sessionSchema = z.object({ token: z.string() }).meta({ id: 'Session' });

export type AuthorizationRequest = z.infer<typeof authorizationRequestSchema>;
export type FormName = z.infer<typeof formNameSchema>;
export type SignIn = z.infer<typeof signInSchema>;
export type Registration = z.infer<typeof registrationSchema>;
export type Recovery = z.infer<typeof recoverySchema>;
export type CodeExchange = z.infer<typeof codeExchangeSchema>;
