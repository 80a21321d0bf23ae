import { formatCount } from '@src/format/text';

const MINUTE_MS = 60000;

/** A class with no hook for this long is on a break, so nobody is "Now pulling". */
const IDLE_AFTER_MS = 10 * MINUTE_MS;

/** The hook that was saved last and is not voided, or undefined. */
export function findLastHook(hooks) {
  return hooks
    .filter((hook) => !hook.voided)
    .sort((first, second) => second.recordedAt - first.recordedAt)[0];
}

/** Epoch milliseconds, or null without a hook. */
export function getLastHookAt(hooks) {
  return findLastHook(hooks)?.recordedAt ?? null;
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
