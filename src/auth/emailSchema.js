import { z } from 'zod';

import { MAX_EMAIL_LENGTH } from '@domain/limits';

const INVALID_EMAIL = 'Enter an address like name@example.com';

/** An e-mail address as people type it. Capitals and stray spaces are accepted. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter an e-mail address')
  .max(MAX_EMAIL_LENGTH, INVALID_EMAIL)
  .pipe(z.email(INVALID_EMAIL));
