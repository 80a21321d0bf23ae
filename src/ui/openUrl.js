import { Linking } from 'react-native';

import { showErrorToast } from './toast';

/** Hands `url` to the app that the phone has for it, and shows `failureMessage` if there is none. */
export async function openUrl(url, failureMessage) {
  try {
    await Linking.openURL(url);
  } catch {
    showErrorToast(failureMessage);
  }
}
