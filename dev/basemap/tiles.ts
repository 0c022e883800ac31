/** Where the preview's vector tiles lie under its public folder. */
export const TILE_FOLDER = 'generated/basemap';

/** Tiles of this zoom already hold all the detail that the sources have. */
export const DEEPEST_TILE = 5;
