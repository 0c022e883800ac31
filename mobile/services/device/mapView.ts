import type { Bounds, Point, Visibility } from '@nestwick/contract';
import type { ReactElement, Ref } from 'react';

/** `zoom` is Web Mercator's, with a world 256 points wide at zoom 0. */
export interface Camera {
  center: Point;
  zoom: number;
}

export interface Region extends Camera {
  bounds: Bounds;
}

export interface MapMarker {
  id: string;
  point: Point;
  label: string;
  view: ReactElement;
  visibility?: Visibility;
  onPress?: () => void;
}

export interface MapViewProps {
  ref?: Ref<{ moveTo(camera: Camera, animated: boolean): void }>;
  initialCamera: Camera;
  markers: MapMarker[];
  onRegionChange?: (region: Region) => void;
}
