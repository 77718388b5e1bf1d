import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useFavoritePlaceIdsQuery, useSaveFavoriteMutation } from '../../services/places/favoriteQueries';
import { Chip } from '../ui/Chip';

export function FavoriteButton({ placeId }: { placeId: string }): ReactNode {
  const isFavorite = useFavoritePlaceIdsQuery().includes(placeId);
  const saveFavoriteMutation = useSaveFavoriteMutation();
  return (
    <Chip
      role="checkbox"
      icon={Heart}
      label="Favorite"
      isSelected={isFavorite}
      onPress={() => saveFavoriteMutation.mutate({ placeId, isFavorite: !isFavorite })}
    />
  );
}
