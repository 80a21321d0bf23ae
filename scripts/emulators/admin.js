import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { PROJECT_ID } from '../../dev/emulatorConfig.js';
import { LOOPBACK_HOST, PORTS } from './settings.js';

// The Admin SDK takes the emulators' addresses from the environment only.
process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.auth}`;
process.env.METADATA_SERVER_DETECTION = 'none';

const app = getApps()[0] ?? initializeApp({ projectId: PROJECT_ID });

export const adminAuth = getAuth(app);
export const adminFirestore = getFirestore(app);
