import { getFullName } from '@domain/competitorNames';
import { IconButton } from '@src/ui/IconButton';

import { useFavorites } from '../useFavorites';

export function FollowButton({ competitor }) {
  const { favoriteIds, toggleFavorite } = useFavorites();
  const isFollowing = favoriteIds.has(competitor.id);
  return (
    <IconButton
      icon={isFollowing ? 'star' : 'star-outline'}
      color={isFollowing ? 'star' : 'text'}
      label={`${isFollowing ? 'Unfollow' : 'Follow'} ${getFullName(competitor)}`}
      onPress={() => toggleFavorite(competitor.id)}
    />
  );
}
