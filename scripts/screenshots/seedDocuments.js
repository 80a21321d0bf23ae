import { FIXED_NOW } from '../../dev/seed/documents.js';
import { buildSeed } from '../../dev/seed/seed.js';
import { PREVIEW_ORIGIN } from '../../tests/support/browser/preview.js';

/** The default documents of a scene: the seed on a July evening in 2026. */
export const SEED_DOCUMENTS = buildSeed({ now: FIXED_NOW, logoOrigin: PREVIEW_ORIGIN });
