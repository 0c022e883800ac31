import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { mkdirSync, writeFileSync } from 'node:fs';
import { nameLayers } from './names';
import { terrainLayers } from './terrain';
import { DEEPEST_TILE } from './tiles';

const EXTENT = 8192;
const cutting = { extent: EXTENT, maxZoom: DEEPEST_TILE, tolerance: 8, buffer: 64 };

export function cutTiles(folder: URL) {
  const terrain = Object.entries(terrainLayers()).map(
    ([layer, shapes]) => [layer, new GeoJSONVT(shapes, cutting)] as const,
  );
  const names = Object.entries(nameLayers());

  mkdirSync(folder, { recursive: true });
  for (let zoom = 0; zoom <= DEEPEST_TILE; zoom++) {
    const namesShown = names.map(([layer, all]) => {
      const features = all.features.filter(
        ({ properties }) => zoom === DEEPEST_TILE || properties?.from <= zoom,
      );
      return [layer, new GeoJSONVT({ ...all, features }, cutting)] as const;
    });
    for (let x = 0; x < 2 ** zoom; x++) {
      for (let y = 0; y < 2 ** zoom; y++) {
        const layers = [...terrain, ...namesShown].flatMap(([layer, index]) => {
          const tile = index.getTile(zoom, x, y);
          return tile ? [[layer, tile] as const] : [];
        });
        writeFileSync(
          new URL(`${zoom}-${x}-${y}.pbf`, folder),
          fromGeojsonVt(Object.fromEntries(layers), { version: 2, extent: EXTENT }),
        );
      }
    }
  }
}
