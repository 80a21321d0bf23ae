import { z } from 'zod';

import {
  MAX_COUNTED_EVENT_LIMIT,
  MAX_NAME_LENGTH,
  MAX_POINTS,
  MAX_POINTS_TABLE_LENGTH,
  MAX_YEAR,
  MIN_YEAR,
} from '../limits.js';
import { DISTANCE_DECIMAL_COUNTS, POINTS_BASES } from '../seasonOptions.js';
import { createIntegerField, createRequiredText } from './fields.js';

const POINTS_RANGE = { min: 0, max: MAX_POINTS };

/** The fields that stay editable while `pointsLocked` is true. */
export const lockedSeasonSchema = z.object({
  year: createIntegerField({
    min: MIN_YEAR,
    max: MAX_YEAR,
    emptyMessage: 'Enter the year',
    rangeMessage: `Enter a year from ${MIN_YEAR} to ${MAX_YEAR}`,
  }),
  name: createRequiredText(MAX_NAME_LENGTH, 'Enter a name for the season'),
});

export const seasonSchema = lockedSeasonSchema.extend({
  pointsTable: z
    .array(createIntegerField({ ...POINTS_RANGE, emptyMessage: 'Enter its points' }))
    .min(1, 'Give points to at least 1st place')
    .max(MAX_POINTS_TABLE_LENGTH, `The table holds up to ${MAX_POINTS_TABLE_LENGTH} places`),
  showUpPoints: createIntegerField({ ...POINTS_RANGE, emptyValue: 0 }),
  pointsBasis: z.enum(POINTS_BASES),
  countedEventLimit: createIntegerField({ min: 1, max: MAX_COUNTED_EVENT_LIMIT }),
  distanceDecimalCount: z.literal(DISTANCE_DECIMAL_COUNTS),
  rainOutPoints: createIntegerField({ ...POINTS_RANGE, emptyValue: 0 }),
  // Stored classes of another season, which are not edited here.
  copiedClasses: z.array(z.looseObject({})),
});
