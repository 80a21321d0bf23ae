import Bugsnag from '@bugsnag/expo';

/** Bugsnag's server fills an absent user id and client IP from the request's IP address. */
function removeIdentifiers(event) {
  delete event.device.id;
  event.setUser('anonymous');
  event.request.clientIp = '[REDACTED]';
}

/**
 * Starts Bugsnag so that it sends nothing but crashes, and nothing that identifies a phone.
 * Bugsnag reads the keychain as it starts, and throws if that is unavailable. The app then runs
 * without crash reports.
 */
export function startCrashReporter(options) {
  try {
    return Bugsnag.start({
      ...options,
      autoTrackSessions: false,
      enabledBreadcrumbTypes: [],
      onError: removeIdentifiers,
    });
  } catch (startError) {
    console.error('Bugsnag.start failed:', startError);
    return { notify: (error) => console.error(error) };
  }
}
