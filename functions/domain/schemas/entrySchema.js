import { z } from 'zod';

import { competitorSchema } from './competitorSchema.js';
import { vehicleSchema } from './vehicleSchema.js';

/** The form for one entry. It has the fields of a driver or vehicle only when that is new. */
export function createEntrySchema({ isNewDriver, isNewVehicle }) {
  return z.object({
    ...(isNewDriver && { newCompetitor: competitorSchema }),
    ...(isNewVehicle && { newVehicle: vehicleSchema.pick({ name: true }) }),
    exhibition: z.boolean(),
  });
}
