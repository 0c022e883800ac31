import type { Point } from '@nestwick/contract';
import type { Feature } from 'geojson';
import type { GeoJSONSource, Map as MapLibre } from 'maplibre-gl';
import { cornersOf, metersPerPoint, pointAt, wrapLongitude } from '@/lib/map/mercator';
import type { MapShape } from '@/services/device/mapView';

const CIRCLE_SIDES = 64;

function circleAround(center: Point, radiusMeters: number): Point[] {
  const camera = { center, zoom: 0 };
  const radius = radiusMeters / metersPerPoint(camera);
  return Array.from({ length: CIRCLE_SIDES }, (_, side) => {
    const angle = (2 * Math.PI * side) / CIRCLE_SIDES;
    const { lat, lng } = pointAt(
      { x: radius * Math.cos(angle), y: radius * Math.sin(angle) },
      camera,
    );
    return { lat, lng: center.lng + wrapLongitude(lng - center.lng) };
  });
}

function toFeature(shape: MapShape): Feature {
  const outline =
    shape.kind === 'circle'
      ? circleAround(shape.center, shape.radiusMeters)
      : cornersOf(shape.bounds);
  const ring = [...outline, ...outline.slice(0, 1)].map(({ lat, lng }) => [lng, lat]);
  return {
    type: 'Feature',
    geometry: { type: 'Polygon', coordinates: [ring] },
    properties: { stroke: shape.stroke, fill: shape.fill },
  };
}

export function drawShapes(map: MapLibre, shapes: MapShape[]) {
  const data = { type: 'FeatureCollection' as const, features: shapes.map(toFeature) };
  const source = map.getSource<GeoJSONSource>('shapes');
  if (source) {
    source.setData(data);
    return;
  }
  map.addSource('shapes', { type: 'geojson', data });
  map.addLayer({
    id: 'shapeFills',
    source: 'shapes',
    type: 'fill',
    paint: { 'fill-color': ['get', 'fill'], 'fill-antialias': false },
  });
  map.addLayer({
    id: 'shapeOutlines',
    source: 'shapes',
    type: 'line',
    paint: { 'line-color': ['get', 'stroke'], 'line-width': 1.5 },
  });
}
