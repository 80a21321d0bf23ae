import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';

import { createDocumentReader } from '@src/data/live/createDocumentReader';

import { getGoogleVenueMap } from './GoogleVenueMap';
import { createAuthClient } from './createAuthClient';
import { createFirebase } from './createFirebase';
import { disableReachabilityChecks } from './disableReachabilityChecks';
import { NativeDateTimeInput } from './NativeDateTimeInput';
import { readConfig } from './readConfig';
import { startCrashReporter } from './startCrashReporter';

export function createProductionServices() {
  const config = readConfig();
  disableReachabilityChecks();
  const crashReporter = startCrashReporter(config.bugsnag);
  const firebase = createFirebase(config.firebase, getReactNativePersistence(AsyncStorage));
  return {
    firebase,
    crashReporter,
    authClient: createAuthClient(firebase.auth),
    documentReader: createDocumentReader(firebase.firestore),
    DateTimeInput: NativeDateTimeInput,
    VenueMap: getGoogleVenueMap(),
  };
}
