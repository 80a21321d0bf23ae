import { Stack } from 'expo-router';

import { ScorekeeperGuard } from '@src/auth/ScorekeeperGuard';

// The screens under the console read the same queue, and would otherwise render on every save.
const SCREEN_OPTIONS = { headerShown: false, freezeOnBlur: true };

export function ScoringLayout() {
  return (
    <ScorekeeperGuard>
      <Stack screenOptions={SCREEN_OPTIONS} />
    </ScorekeeperGuard>
  );
}
