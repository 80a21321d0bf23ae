import { z } from 'zod';

import { VEHICLE_TYPES } from '../enums.js';
import { MAX_NAME_LENGTH, MAX_PERSON_NAME_LENGTH } from '../limits.js';
import { createOptionalText, createRequiredText } from './fields.js';

export const competitorSchema = z.object({
  firstName: createRequiredText(MAX_PERSON_NAME_LENGTH, 'Enter a first name'),
  lastName: createRequiredText(MAX_PERSON_NAME_LENGTH, 'Enter a last name'),
  hometown: createOptionalText(MAX_NAME_LENGTH),
  active: z.boolean(),
});

/** A `firstVehicle` without a name is not saved. */
export const newCompetitorSchema = competitorSchema.extend({
  firstVehicle: z.object({
    name: createOptionalText(MAX_NAME_LENGTH),
    vehicleType: z.enum(VEHICLE_TYPES),
  }),
});
