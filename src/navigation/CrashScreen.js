import { useEffect } from 'react';

import { useServices } from '@src/services/ServicesProvider';
import { EmptyState } from '@src/ui/EmptyState';
import { TabScreen } from '@src/ui/Screen';

/** The root error boundary. The upload queue lives above it and keeps sending. */
export function CrashScreen({ error, retry }) {
  const { crashReporter } = useServices();

  useEffect(() => {
    crashReporter.notify(error);
  }, [crashReporter, error]);

  return (
    <TabScreen title="Drawbar">
      <EmptyState
        icon="construct-outline"
        title="Something broke"
        message="The app hit a problem. Saved hooks and the drivers you follow are safe."
        action={{ title: 'Try again', onPress: retry }}
      />
    </TabScreen>
  );
}
