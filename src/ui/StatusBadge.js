import { Badge } from './Badge';

const FINAL = { label: 'Final', tone: 'success', icon: 'checkmark' };

export const EVENT_STATUSES = {
  scheduled: { label: 'Scheduled', tone: 'info', icon: 'calendar' },
  live: { label: 'LIVE', tone: 'live', icon: 'radio' },
  final: FINAL,
  cancelled: { label: 'Cancelled', tone: 'accent' },
};

export const CLASS_STATUSES = {
  pending: { label: 'Not started', tone: 'neutral' },
  pulling: { label: 'Pulling', tone: 'warning', icon: 'radio' },
  final: FINAL,
  cancelled: { label: 'Rained out', tone: 'info', icon: 'rainy' },
};

export function EventStatusBadge({ status, style }) {
  return <Badge {...EVENT_STATUSES[status]} style={style} />;
}

export function ClassStatusBadge({ status, style }) {
  return <Badge {...CLASS_STATUSES[status]} style={style} />;
}

/** Badge's props for a scratched or exhibition entry, and null for any other. */
export function getEntryBadge(entry) {
  if (entry.scratched) return { label: 'Scratched', tone: 'accent' };
  return entry.exhibition ? { label: 'Exhibition', tone: 'info' } : null;
}
