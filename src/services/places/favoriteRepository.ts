import type { Database } from '../device/database';

export type FavoriteChange = { placeId: string; isFavorite: boolean };

export function listFavoritePlaceIds(database: Database): string[] {
  return database
    .selectRows<{ placeId: string }>('SELECT place_id AS placeId FROM favorite_places ORDER BY place_id')
    .map(({ placeId }) => placeId);
}

export function saveFavorite(database: Database, { placeId, isFavorite }: FavoriteChange): void {
  if (isFavorite)
    database.runStatement('INSERT OR IGNORE INTO favorite_places (place_id) VALUES (?)', [placeId]);
  else database.runStatement('DELETE FROM favorite_places WHERE place_id = ?', [placeId]);
}
