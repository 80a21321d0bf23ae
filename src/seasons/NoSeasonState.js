import { EmptyState } from '@src/ui/EmptyState';

/** What a tab shows before the association has created a season. */
export function NoSeasonState({ icon }) {
  return (
    <EmptyState
      icon={icon}
      title="Season not set up yet"
      message="Check back soon. This fills in as soon as the association posts its season."
    />
  );
}
