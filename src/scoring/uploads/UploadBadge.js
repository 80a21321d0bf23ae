import { Badge } from '@src/ui/Badge';

export const UPLOAD_STATUSES = {
  saved: { label: 'Saved', tone: 'success', icon: 'checkmark' },
  pending: { label: 'Pending upload', tone: 'warning', icon: 'time' },
  rejected: { label: 'Not saved – retry', tone: 'accent', icon: 'alert-circle' },
  conflict: { label: 'Not saved – choose', tone: 'accent', icon: 'swap-horizontal' },
};

export function UploadBadge({ status }) {
  return <Badge {...UPLOAD_STATUSES[status]} />;
}
