import { EmptyState } from '@src/ui/EmptyState';

export function NoMatchesState({ queryText, onClear }) {
  return (
    <EmptyState
      icon="search-outline"
      title="No matches"
      message={`Nothing here matches “${queryText.trim()}”. Try fewer words.`}
      action={{ title: 'Show all', onPress: onClear }}
    />
  );
}
