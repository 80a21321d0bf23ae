import { formatCount } from '@src/format/text';

const MINUTE_MS = 60000;

/** A class with no hook for this long is on a break, so nobody is "Now pulling". */
export const IDLE_AFTER_MS = 10 * MINUTE_MS;

/** Epoch milliseconds of the latest hook that is not voided, or null. */
export function getLastHookAt(hooks) {
  const times = hooks.filter((hook) => !hook.voided).map((hook) => hook.recordedAt);
  return times.length > 0 ? Math.max(...times) : null;
}

export function isClassIdle({ lastHookAt }, nowMs) {
  return lastHookAt !== null && nowMs - lastHookAt >= IDLE_AFTER_MS;
}

/** "Last hook 4 min ago". A phone whose clock is behind the server's reads "just now". */
export function formatHookAge(lastHookAt, nowMs) {
  if (lastHookAt === null) return 'No hooks yet';
  const minuteCount = Math.floor((nowMs - lastHookAt) / MINUTE_MS);
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) return 'Last hook just now';
  if (hourCount < 1) return `Last hook ${minuteCount} min ago`;
  if (hourCount < 24) return `Last hook ${hourCount} hr ago`;
  return `Last hook ${formatCount(Math.floor(hourCount / 24), 'day')} ago`;
}
