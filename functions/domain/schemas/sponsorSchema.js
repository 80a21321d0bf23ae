import { z } from 'zod';

import { SPONSOR_TIERS } from '../enums.js';
import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from '../limits.js';
import { createMultilineText, createRequiredText, optionalUrlField, sortField } from './fields.js';

export const sponsorSchema = z.object({
  name: createRequiredText(MAX_NAME_LENGTH, 'Enter the sponsor’s name'),
  tier: z.enum(SPONSOR_TIERS),
  logoUrl: optionalUrlField,
  description: createMultilineText(MAX_DESCRIPTION_LENGTH),
  website: optionalUrlField,
  sort: sortField,
});
