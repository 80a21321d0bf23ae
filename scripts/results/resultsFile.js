import { readFileSync } from 'node:fs';

import { z } from 'zod';

const rowSchema = z.object({
  driver: z.string(),
  vehicle: z.string(),
  distanceMilliFt: z.int().nullable(),
  disqualified: z.boolean(),
  exhibition: z.boolean(),
  publishedPosition: z.int().nullish(),
});

const resultsSchema = z
  .array(
    z.object({ year: z.int(), event: z.string(), class: z.string(), rows: z.array(rowSchema) }),
  )
  .min(1);

/** Reads a club's published results: one item per class of an event. See docs/testing.md. */
export function readResultsFile(filePath) {
  const { data, error } = resultsSchema.safeParse(JSON.parse(readFileSync(filePath, 'utf8')));
  if (error) {
    const [{ path, message }] = error.issues;
    throw new Error(`${filePath} is not a results file: ${message} at [${path.join('.')}]`);
  }
  return data;
}
