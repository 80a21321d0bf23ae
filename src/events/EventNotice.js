import { Notice } from '@src/ui/Notice';

/** The staff's announcement for an event, such as a rain delay. Draws nothing without one. */
export function EventNotice({ event, style }) {
  if (!event.notice) return null;
  return <Notice tone="warning" icon="megaphone" message={event.notice} style={style} />;
}
