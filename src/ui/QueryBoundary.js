import { StyleSheet } from 'react-native';

import { SCREEN_PADDING, spacing } from '@src/theme/metrics';

import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

const FAILURE_STATES = {
  offline: {
    icon: 'cloud-offline-outline',
    title: 'No connection',
    message: 'This isn’t saved on your phone yet. It loads as soon as you have a signal.',
  },
  error: {
    icon: 'alert-circle-outline',
    title: 'Couldn’t load this',
    message: 'Something went wrong on our end. Try again in a moment.',
  },
};

/**
 * Draws a live query's loading, offline and error states, and calls `children` once it has data.
 * Stale data gets "Showing saved data" above it, unless the screen has its own notice.
 */
export function QueryBoundary({ query, hasHero, hasStaleNotice = true, children }) {
  if (query.status === 'loading') return <Skeleton hasHero={hasHero} />;
  if (query.status !== 'ready') {
    const action = { title: 'Try again', onPress: query.retry };
    return <EmptyState {...FAILURE_STATES[query.status]} action={action} />;
  }
  return (
    <>
      {hasStaleNotice && query.isStale && (
        <Notice icon="cloud-offline" message="Showing saved data" style={styles.notice} />
      )}
      {children()}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SCREEN_PADDING, marginBottom: spacing.md },
});
