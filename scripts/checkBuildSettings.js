// EAS runs this first, so a release build without a required variable fails before it compiles.
import { readConfig } from '../src/services/readConfig.js';

// A development build loads dev/index.js from Metro, which reads none of these variables.
if (process.env.EAS_BUILD_PROFILE !== 'development') readConfig();
