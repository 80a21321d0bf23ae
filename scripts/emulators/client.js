import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { PROJECT_ID } from '../../dev/emulatorConfig.js';
import { getEmulatorOrigin, LOOPBACK_HOST, PORTS } from './settings.js';

const openApps = [];

/**
 * A client SDK instance in the shape of the app's `firebase` service, so the rules apply to it.
 * It is signed in as `login`, or is a viewer without one.
 */
export async function createClient(login, { ports = PORTS } = {}) {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, randomUUID());
  openApps.push(app);
  const auth = initializeAuth(app);
  const firestore = getFirestore(app);
  const functions = getFunctions(app);
  connectAuthEmulator(auth, getEmulatorOrigin('auth'), { disableWarnings: true });
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, ports.firestore);
  connectFunctionsEmulator(functions, LOOPBACK_HOST, ports.functions);
  if (login) await signInWithEmailAndPassword(auth, login.email, login.password);
  return { auth, firestore, functions };
}

/** Open clients keep the process alive. */
export async function closeClients() {
  await Promise.all(openApps.splice(0).map(deleteApp));
}
