import { EmptyState } from '@src/ui/EmptyState';

const DEFAULT_HINT = 'Check the spelling, or type less of it.';

export function NoMatchesState({ queryText, hint = DEFAULT_HINT, onClear }) {
  return (
    <EmptyState
      icon="search-outline"
      title="No matches"
      message={`Nothing here matches “${queryText.trim()}”. ${hint}`}
      action={{ title: 'Show all', onPress: onClear }}
    />
  );
}
