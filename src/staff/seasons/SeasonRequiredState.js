import { EmptyState } from '@src/ui/EmptyState';

import { openNewRecord } from '../routes';

export const SEASON_REQUIRED_STATE = {
  icon: 'trophy-outline',
  title: 'Season not set up yet',
  message: 'Classes and events belong to a season, so create that first.',
};

export const NEW_SEASON_ACTION = { title: 'New season', onPress: () => openNewRecord('seasons') };

export function SeasonRequiredState() {
  return <EmptyState {...SEASON_REQUIRED_STATE} action={NEW_SEASON_ACTION} />;
}
