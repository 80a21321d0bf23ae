import { router } from 'expo-router';

import { EmptyState } from './EmptyState';

/** `subject` starts the title: "Event" gives "Event not found". */
export function NotFoundState({ subject }) {
  return (
    <EmptyState
      icon="compass-outline"
      title={`${subject} not found`}
      message="It may have been removed, or the link may be wrong."
      action={{ title: 'Go to Live', onPress: () => router.dismissTo('/') }}
    />
  );
}
