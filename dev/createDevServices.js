import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  browserLocalPersistence,
  connectAuthEmulator,
  getReactNativePersistence,
} from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { Platform } from 'react-native';

import { createDocumentReader } from '@src/data/live/createDocumentReader';
import { createAuthClient } from '@src/services/createAuthClient';
import { createFirebase } from '@src/services/createFirebase';
import { disableReachabilityChecks } from '@src/services/disableReachabilityChecks';
import { NativeDateTimeInput } from '@src/services/NativeDateTimeInput';

import { PROJECT_ID, getEmulatorPorts } from './emulatorConfig';
import { DateTimeInputStub } from './stubs/DateTimeInputStub';
import { VenueMapStub } from './stubs/VenueMapStub';

const isPreview = Platform.OS === 'web';

// Browser tests set DRAWBAR_EMULATOR, to send one page through a proxy that can cut its connection.
const { host, ports } = globalThis.DRAWBAR_EMULATOR ?? {
  host: process.env.EXPO_PUBLIC_EMULATOR_HOST ?? '127.0.0.1',
  ports: getEmulatorPorts(Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0)),
};

function connectToEmulators() {
  const firebase = createFirebase(
    { projectId: PROJECT_ID, apiKey: 'emulator' },
    isPreview ? browserLocalPersistence : getReactNativePersistence(AsyncStorage),
  );
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);
  return firebase;
}

function getVenueMap() {
  if (isPreview) return VenueMapStub;
  // Loaded only on a phone, because react-native-maps throws at import in a browser.
  return require('@src/services/GoogleVenueMap').getGoogleVenueMap();
}

export function createDevServices() {
  disableReachabilityChecks();
  const firebase = connectToEmulators();
  return {
    firebase,
    crashReporter: { notify: (error) => console.error(error) },
    authClient: createAuthClient(firebase.auth),
    documentReader: createDocumentReader(firebase.firestore),
    DateTimeInput: isPreview ? DateTimeInputStub : NativeDateTimeInput,
    VenueMap: getVenueMap(),
  };
}
