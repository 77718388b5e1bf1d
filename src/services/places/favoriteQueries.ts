import { useDatabaseMutation, type DatabaseMutation } from '../database/useDatabaseMutation';
import { useDatabaseQuery } from '../database/useDatabaseQuery';
import { listFavoritePlaceIds, saveFavorite, type FavoriteChange } from './favoriteRepository';

const favoritesQueryKey = ['favoritePlaceIds'];

export function useFavoritePlaceIdsQuery(): string[] {
  return useDatabaseQuery(favoritesQueryKey, listFavoritePlaceIds);
}

export function useSaveFavoriteMutation(): DatabaseMutation<FavoriteChange> {
  return useDatabaseMutation([favoritesQueryKey], ({ database }, change: FavoriteChange) =>
    saveFavorite(database, change),
  );
}
