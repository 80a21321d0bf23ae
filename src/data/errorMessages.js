const NO_CONNECTION = 'No connection';
const WRONG_CREDENTIALS = 'Wrong e-mail or password';
const SIGN_IN_AGAIN = 'You have been signed out. Sign in again.';
const RECORD_DELETED = 'This record has been deleted.';
const SERVER_BUSY = 'The server is busy. Try again in a moment.';
const UNKNOWN_ERROR = 'Something went wrong. Try again.';

/** Keyed by the values of ERROR_REASONS in @domain/errorReasons. */
const MESSAGE_BY_REASON = {
  notSignedIn: SIGN_IN_AGAIN,
  notStaff: 'Your account has no staff access. Ask a scorekeeper to add you.',
  notScorekeeper: 'Only a scorekeeper can do this.',
  notOwner: 'A colleague looks after this record. Take it over first.',
  ownAccount: 'You can’t change your own role. Ask another scorekeeper.',
  invalidRequest: 'The server could not use these details. Check them and try again.',
  recordNotFound: RECORD_DELETED,

  eventHasNoClasses: 'Add a class to this event before starting it.',
  eventCancelled: 'This event is cancelled. Restore it first.',
  eventNotLive: 'This event isn’t live. Start it first.',
  eventAlreadyStarted: 'This event has already started.',
  eventRainedOut: 'This event was rained out. Reopen a class in the scoring console to resume it.',
  classNotStarted: 'This class hasn’t started yet.',
  classFinal: 'This class is final. Reopen it first.',
  classCancelled: 'This class was rained out. Reopen it first.',

  seasonYearInUse: 'The year can’t change while the season has events.',
  seasonHasEvents: 'This season still has events. Delete them first.',
  classHasEntries: 'This class has entries. Remove them first.',
  competitorHasResults: 'This competitor has results and can only be deactivated.',
  competitorHasEntries: 'This competitor is entered in an event. Remove those entries first.',
  competitorVehicleHasEntries: 'Another driver has entered this competitor’s vehicle in an event.',
  vehicleHasEntries: 'This vehicle is entered in an event, so it can’t be deleted.',
  entryHasHooks: 'This entry has hooks, so it can’t be removed.',
  eventClassHasHooks: 'This class has hooks at this event, so it can’t be removed.',
  confirmationRequired: 'This event has hooks. Type its name to delete it.',
  confirmationMismatch: 'That isn’t the name of this event.',
};

/** Firestore's codes have no prefix. */
const MESSAGE_BY_CODE = {
  'auth/invalid-credential': WRONG_CREDENTIALS,
  'auth/invalid-email': WRONG_CREDENTIALS,
  'auth/missing-password': WRONG_CREDENTIALS,
  'auth/user-not-found': WRONG_CREDENTIALS,
  'auth/wrong-password': WRONG_CREDENTIALS,
  'auth/network-request-failed': NO_CONNECTION,
  'auth/timeout': NO_CONNECTION,
  'auth/too-many-requests': 'Too many attempts. Wait a few minutes and try again.',
  'auth/user-disabled': 'This account has been turned off.',
  'auth/user-token-expired': SIGN_IN_AGAIN,

  'functions/aborted': SERVER_BUSY,
  'functions/deadline-exceeded': NO_CONNECTION,
  'functions/resource-exhausted': SERVER_BUSY,
  'functions/unauthenticated': SIGN_IN_AGAIN,
  'functions/unavailable': NO_CONNECTION,

  'upload-queue/not-stored': 'This phone couldn’t store that. Free up some space and try again.',
  'upload-queue/unreadable':
    'This phone’s saved uploads can’t be opened. Restart or update the app, or score on another phone.',

  aborted: SERVER_BUSY,
  'deadline-exceeded': NO_CONNECTION,
  'failed-precondition': 'Someone else just changed this record. Try again.',
  'not-found': RECORD_DELETED,
  'permission-denied':
    'This change was refused. A colleague may have taken over the record, or your role has changed.',
  'resource-exhausted': SERVER_BUSY,
  unauthenticated: SIGN_IN_AGAIN,
  unavailable: NO_CONNECTION,
};

/**
 * The SDK gives a failed fetch and a crashed function the same code. It ends the message with the
 * HTTP status, which is 0 when there was no response.
 */
function isFailedCallableFetch(error) {
  return error?.code === 'functions/internal' && error.message.endsWith('[0]');
}

/** The text to show for an error from a callable, Firestore or Auth. */
export function getErrorMessage(error) {
  if (isFailedCallableFetch(error)) return NO_CONNECTION;
  return MESSAGE_BY_REASON[error?.details?.reason] ?? MESSAGE_BY_CODE[error?.code] ?? UNKNOWN_ERROR;
}
