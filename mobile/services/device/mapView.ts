import type { Bounds, Point } from '@nestwick/contract';
import type { ReactElement, Ref } from 'react';
import type { ImageRequireSource } from 'react-native';

export const ZOOM_RANGE = { min: 2, max: 20 };
export const CAMERA_MOVE_MS = 280;

/** `center` is in the very middle of the view. At `zoom` 0 the world is 256 points wide. */
export interface Camera {
  center: Point;
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface CameraMove {
  camera: Camera;
  /** False for the app's own moves, which a map need not report. */
  byWatcher: boolean;
  settled: boolean;
}

export interface MapMarker {
  /** Without a bundled image it must change with the look: Android keeps a picture of the view. */
  id: string;
  point: Point;
  label: string;
  view: ReactElement;
  size: Size;
  /** The part of the view that sits on the point. */
  anchor: 'center' | 'bottom';
  /** Higher layers are drawn on top. */
  layer: number;
  /** Drawn in place of `view` on Android, whose markers can't be trusted to load a photo. */
  bundledImage?: ImageRequireSource;
  onPress?: () => void;
}

export type MapShape = { id: string; stroke: string; fill: string } & (
  { kind: 'circle'; center: Point; radiusMeters: number } | { kind: 'square'; bounds: Bounds }
);

export interface MapHandle {
  moveTo(camera: Camera, animated: boolean): void;
}

/** A map fills its parent, and always has north up. */
export interface MapViewProps {
  ref?: Ref<MapHandle>;
  size: Size;
  initialCamera: Camera;
  markers: MapMarker[];
  shapes: MapShape[];
  /** A picture that takes no touches. */
  still?: boolean;
  satellite?: boolean;
  /** Keeps the middle in place while the watcher zooms, where the map can. */
  zoomsOnCenter?: boolean;
  /** The height that the app covers at the bottom, which credits and scale stay above. */
  coveredBelow?: number;
  onMove?: (move: CameraMove) => void;
  onLongPress?: (point: Point) => void;
}
