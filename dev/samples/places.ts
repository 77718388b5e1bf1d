import type { Dependencies } from '../../src/services/dependencies';
import { saveFavorite } from '../../src/services/places/favoriteRepository';
import { homeAddressPreference } from '../../src/services/preferences/homeAddressPreference';
import { writePreference } from '../../src/services/preferences/preferenceRepository';

export function seedFavoritePlaces({ database }: Pick<Dependencies, 'database'>): void {
  for (const placeId of ['kmc-housing-office', 'kapaun-vehicle-registration', 'burg-nanstein']) {
    saveFavorite(database, { placeId, isFavorite: true });
  }
}

export function seedEmergencyAddress({ database }: Pick<Dependencies, 'database'>): void {
  writePreference(database, homeAddressPreference, {
    street: 'Musterweg 4',
    postalCode: '66877',
    city: 'Ramstein-Miesenbach',
  });
}
