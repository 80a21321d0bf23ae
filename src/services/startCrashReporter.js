import Bugsnag from '@bugsnag/expo';

/** Bugsnag's server fills an absent user id and client IP from the request's IP address. */
function removeIdentifiers(event) {
  delete event.device.id;
  event.setUser('anonymous');
  event.request.clientIp = '[REDACTED]';
}

/** Starts Bugsnag so that it sends nothing but crashes, and nothing that identifies a phone. */
export function startCrashReporter(options) {
  return Bugsnag.start({
    ...options,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    onError: removeIdentifiers,
  });
}
