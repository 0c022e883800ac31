import { Map as MapLibre, ScaleControl } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { ZOOM_RANGE, type Camera } from '@/services/device/mapView';
import { basemapStyle, LAST_ZOOM } from './basemapStyle';
import './map.css';

/** MapLibre's world is 512 points wide at zoom 0, twice the app's. */
export const toMapLibreCamera = ({ center, zoom }: Camera) => ({ center, zoom: zoom - 1 });

export function createMap(container: HTMLElement, camera: Camera, still: boolean) {
  const map = new MapLibre({
    ...toMapLibreCamera(camera),
    container,
    style: basemapStyle(),
    minZoom: ZOOM_RANGE.min - 1,
    maxZoom: ZOOM_RANGE.max - 1,
    interactive: !still,
    dragRotate: false,
    touchPitch: false,
    maxPitch: 0,
    boxZoom: false,
    attributionControl: false,
    // Without a graphics card every pixel and every extra frame costs.
    pixelRatio: Math.min(devicePixelRatio, 2),
    fadeDuration: 0,
    validateStyle: false,
    // Cuts the deepest tiles up, so that a close view doesn't lay out a whole region's names.
    experimentalZoomLevelsToOverscale: 7,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.addControl(new ScaleControl({ unit: 'imperial', maxWidth: 84 }));

  // The browser would copy the empty canvas to the screen on every frame.
  const hideIfEmpty = () => (map.getCanvas().style.opacity = map.getZoom() < LAST_ZOOM ? '' : '0');
  map.on('zoom', hideIfEmpty);
  hideIfEmpty();
  return map;
}
