import { z } from 'zod';

import { ROLES } from './enums.js';
import { MAX_EMAIL_LENGTH, MAX_NAME_LENGTH, MAX_YEAR, MIN_YEAR } from './limits.js';

// An id becomes a path segment. firestore.rules allows 128 characters, and a hook adds its attempt.
const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,130}$/);

const OWNED_RECORD_TYPES = [
  'season',
  'class',
  'event',
  'competitor',
  'vehicle',
  'sponsor',
  'entry',
];

export const eventRequestSchema = z.object({ eventId: idSchema });

export const eventClassRequestSchema = z.object({ eventId: idSchema, classId: idSchema });

export const seasonRequestSchema = z.object({ seasonId: idSchema });

export const seasonYearRequestSchema = z.object({
  seasonId: idSchema,
  year: z.int().min(MIN_YEAR).max(MAX_YEAR),
});

export const roleRequestSchema = z.object({
  email: z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email()),
  role: z.enum(ROLES).nullable(),
});

export const transferRequestSchema = z.discriminatedUnion('recordType', [
  z.object({ recordType: z.enum([...OWNED_RECORD_TYPES, 'hook']), recordId: idSchema }),
  eventClassRequestSchema.extend({ recordType: z.literal('classEntries') }),
]);

export const deleteRequestSchema = z.discriminatedUnion('recordType', [
  z.object({
    recordType: z.enum(OWNED_RECORD_TYPES),
    recordId: idSchema,
    // Stray spaces can make it longer than a name, and the SDK sends `undefined` as null.
    confirmationName: z
      .string()
      .max(2 * MAX_NAME_LENGTH)
      .nullish(),
  }),
  eventClassRequestSchema.extend({ recordType: z.literal('eventClass') }),
]);
