import { z } from 'zod';

import { VEHICLE_TYPES } from '../enums.js';
import { MAX_NAME_LENGTH, MAX_WEIGHT_LIMIT_LB } from '../limits.js';
import { createIntegerField, createRequiredText, sortField } from './fields.js';
import { parseWeightLb } from './parsers.js';

export const classSchema = z.object({
  seasonId: z.string().min(1, 'Choose a season'),
  name: createRequiredText(MAX_NAME_LENGTH, 'Enter a name for the class'),
  vehicleType: z.enum(VEHICLE_TYPES),
  weightLimitLb: createIntegerField({
    min: 1,
    max: MAX_WEIGHT_LIMIT_LB,
    parse: parseWeightLb,
    formatMessage: 'Enter whole pounds, like 10,000',
  }),
  sort: sortField,
});
