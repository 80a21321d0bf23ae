import { z } from 'zod';

import { VEHICLE_TYPES } from '../enums.js';
import { MAX_NAME_LENGTH } from '../limits.js';
import { createRequiredText } from './fields.js';

export const vehicleSchema = z.object({
  competitorId: z.string().min(1, 'Choose the owner'),
  name: createRequiredText(MAX_NAME_LENGTH, 'Enter a name for the vehicle'),
  vehicleType: z.enum(VEHICLE_TYPES),
});
