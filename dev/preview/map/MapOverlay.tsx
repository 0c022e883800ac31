import type { Map as MapLibre } from 'maplibre-gl';
import { useLayoutEffect, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { offsetOf } from '@/lib/map/mercator';
import type { MapMarker, MapShape, Size } from '@/services/device/mapView';
import { CoordinateGrid } from './CoordinateGrid';
import { cameraOf } from './gestures';
import { GroundShape } from './GroundShape';
import { PreviewMarker } from './PreviewMarker';

interface Props {
  map: MapLibre;
  size: Size;
  shapes: MapShape[];
  markers: MapMarker[];
}

const MARGIN = 200;

/**
 * The grid, the shapes and the markers. They are drawn a little past the view and then slid along
 * with the map as one, which costs far less than WebGL does without a graphics card.
 */
export function MapOverlay({ map, size, shapes, markers }: Props) {
  const drawing = useRef<HTMLDivElement>(null);
  const [drawnFor, setDrawnFor] = useState(() => cameraOf(map));
  // A long drag draws the grid again on the way, and the markers only when it ends.
  const [markedFor, setMarkedFor] = useState(drawnFor);
  if (markedFor.zoom !== drawnFor.zoom) setMarkedFor(drawnFor);

  useLayoutEffect(() => {
    function redraw() {
      setDrawnFor(cameraOf(map));
      setMarkedFor(cameraOf(map));
    }
    return map.on('moveend', redraw).unsubscribe;
  }, [map]);

  useLayoutEffect(() => {
    function follow() {
      const camera = cameraOf(map);
      const { x, y } = offsetOf(drawnFor.center, camera);
      const scale = 2 ** (camera.zoom - drawnFor.zoom);
      drawing.current?.style.setProperty(
        'transform',
        `translate(${Math.round(x)}px, ${Math.round(y)}px) scale(${scale})`,
      );
      if (scale !== 1 || Math.hypot(x, y) > MARGIN * 0.7) setDrawnFor(camera);
    }
    follow();
    return map.on('move', follow).unsubscribe;
  }, [map, drawnFor]);

  const marked = offsetOf(markedFor.center, drawnFor);
  const reach = { x: size.width / 2 + MARGIN, y: size.height / 2 + MARGIN };
  return createPortal(
    <div ref={drawing} className="overlay" style={{ inset: -MARGIN }}>
      <svg aria-hidden viewBox={`${-reach.x} ${-reach.y} ${2 * reach.x} ${2 * reach.y}`}>
        <CoordinateGrid camera={drawnFor} reach={reach} />
        {shapes.map((shape) => (
          <GroundShape key={shape.id} shape={shape} camera={drawnFor} />
        ))}
      </svg>
      <div className="middle" style={{ marginLeft: marked.x, marginTop: marked.y }}>
        {markers.map((marker) => (
          <PreviewMarker key={marker.id} marker={marker} camera={markedFor} />
        ))}
      </div>
    </div>,
    map.getCanvasContainer(),
  );
}
