import { ExpoRoot } from 'expo-router';

import { AppProviders } from './AppProviders';

const routeContext = require.context('../app', true, /\.js$/);

export function App({ services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
