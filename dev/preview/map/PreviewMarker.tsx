import { Marker, type Map as MapLibre } from 'maplibre-gl';
import { memo, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarker } from '@/services/device/mapView';

interface Props {
  map: MapLibre;
  marker: MapMarker;
}

export const PreviewMarker = memo(function PreviewMarker({ map, marker }: Props) {
  const { point, label, view, size, anchor, layer, onPress } = marker;
  const [placed] = useState(() =>
    new Marker({ element: document.createElement('div'), anchor }).setLngLat(point),
  );

  useLayoutEffect(() => {
    const element = placed.addTo(map).getElement();
    // MapLibre calls every marker a button; the child says what this one is.
    element.removeAttribute('role');
    element.removeAttribute('aria-label');
    return () => void placed.remove();
  }, [map, placed]);

  useLayoutEffect(
    () => void placed.setLngLat([point.lng, point.lat]),
    [placed, point.lat, point.lng],
  );

  useLayoutEffect(
    () => placed.getElement().style.setProperty('z-index', String(layer)),
    [placed, layer],
  );

  return createPortal(
    onPress ? (
      <button type="button" aria-label={label} style={size} onClick={onPress}>
        {view}
      </button>
    ) : (
      <div role="img" aria-label={label} style={size}>
        {view}
      </div>
    ),
    placed.getElement(),
  );
});
