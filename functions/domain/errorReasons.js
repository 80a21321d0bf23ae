/** Why a callable refused a request. The app reads the value from `error.details.reason`. */
export const ERROR_REASONS = {
  notSignedIn: 'notSignedIn',
  notStaff: 'notStaff',
  notScorekeeper: 'notScorekeeper',
  notOwner: 'notOwner',
  ownAccount: 'ownAccount',
  invalidRequest: 'invalidRequest',
  recordNotFound: 'recordNotFound',

  eventHasNoClasses: 'eventHasNoClasses',
  eventCancelled: 'eventCancelled',
  eventNotLive: 'eventNotLive',
  eventAlreadyStarted: 'eventAlreadyStarted',
  eventRainedOut: 'eventRainedOut',
  classNotStarted: 'classNotStarted',
  classFinal: 'classFinal',
  classCancelled: 'classCancelled',

  seasonYearInUse: 'seasonYearInUse',
  seasonHasEvents: 'seasonHasEvents',
  classHasEntries: 'classHasEntries',
  competitorHasResults: 'competitorHasResults',
  competitorHasEntries: 'competitorHasEntries',
  competitorVehicleHasEntries: 'competitorVehicleHasEntries',
  vehicleHasEntries: 'vehicleHasEntries',
  entryHasHooks: 'entryHasHooks',
  eventClassHasHooks: 'eventClassHasHooks',
  confirmationRequired: 'confirmationRequired',
  confirmationMismatch: 'confirmationMismatch',
};

/** A request that a rule refuses. `reason` is a value of ERROR_REASONS. */
export class RefusalError extends Error {
  constructor(reason, message) {
    super(message);
    this.name = 'RefusalError';
    this.reason = reason;
  }
}
