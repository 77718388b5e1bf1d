/** Shows Landstuhl, Ramstein and Kaiserslautern on a phone-sized map. */
export const COMMUNITY_CAMERA = { lat: 49.425, lon: 7.7, zoom: 10.4 };

/** A position farther than this from COMMUNITY_CAMERA is not used for distances or to center the map. */
export const COMMUNITY_RADIUS_MILES = 150;

export const MIN_MAP_ZOOM = 7;
export const MAX_MAP_ZOOM = 17;
export const USER_POSITION_ZOOM = 13;

/** The map SDK reports neither a refused key nor a failed tile, so both are inferred from this timeout. */
export const TILE_TIMEOUT_MS = 6000;
