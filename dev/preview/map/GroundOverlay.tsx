import type { Map as MapLibre } from 'maplibre-gl';
import { useLayoutEffect, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { offsetOf } from '@/lib/map/mercator';
import type { MapShape, Size } from '@/services/device/mapView';
import { CoordinateGrid } from './CoordinateGrid';
import { cameraOf } from './gestures';
import { GroundShape } from './GroundShape';

interface Props {
  map: MapLibre;
  size: Size;
  shapes: MapShape[];
}

const MARGIN = 200;

/**
 * The grid and the shapes. They are drawn a little past the view and then slid along with the map,
 * which costs far less than WebGL does without a graphics card.
 */
export function GroundOverlay({ map, size, shapes }: Props) {
  const drawing = useRef<HTMLDivElement>(null);
  const [drawnFor, setDrawnFor] = useState(() => cameraOf(map));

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

  const reach = { x: size.width / 2 + MARGIN, y: size.height / 2 + MARGIN };
  return createPortal(
    <div ref={drawing} className="ground-overlay" style={{ inset: -MARGIN }} aria-hidden>
      <svg viewBox={`${-reach.x} ${-reach.y} ${2 * reach.x} ${2 * reach.y}`}>
        <CoordinateGrid camera={drawnFor} reach={reach} />
        {shapes.map((shape) => (
          <GroundShape key={shape.id} shape={shape} camera={drawnFor} />
        ))}
      </svg>
    </div>,
    map.getCanvasContainer(),
  );
}
