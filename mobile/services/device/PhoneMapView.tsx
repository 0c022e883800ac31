import type { Point } from '@nestwick/contract';
import { useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, {
  Circle,
  Polygon,
  type Details,
  type LatLng,
  type Region,
} from 'react-native-maps';
import {
  boundsOf,
  cornersOf,
  degreesAcross,
  looksTheSame,
  offsetOf,
  pointAt,
  wrapLongitude,
  zoomShowing,
} from '@/lib/map/mercator';
import { CAMERA_MOVE_MS, type Camera, type MapViewProps, type Size } from './mapView';
import { PhoneMapMarker } from './PhoneMapMarker';

const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

const toPoint = ({ latitude, longitude }: LatLng): Point => ({
  lat: latitude,
  lng: wrapLongitude(longitude),
});

function toCamera(region: Region, { width }: Size): Camera {
  // Android gives east minus west, which is negative across the antimeridian.
  const degrees = region.longitudeDelta > 0 ? region.longitudeDelta : region.longitudeDelta + 360;
  return { center: toPoint(region), zoom: zoomShowing(degrees, width) };
}

const toGoogleCamera = ({ center, zoom }: Camera) => ({
  center: toLatLng(center),
  zoom,
  heading: 0,
  pitch: 0,
});

/** Apple's camera has an altitude and no zoom, so its map is moved by region. */
function toAppleRegion(camera: Camera, size: Size): Region {
  const { south, north } = boundsOf(camera, size);
  return {
    ...toLatLng(camera.center),
    // Half the height, so that the width alone decides the zoom.
    latitudeDelta: (north - south) / 2,
    longitudeDelta: degreesAcross(size.width, camera.zoom),
  };
}

export function PhoneMapView({
  ref,
  size,
  initialCamera,
  markers,
  shapes,
  still = false,
  satellite = false,
  zoomsOnCenter = false,
  coveredBelow = 0,
  onMove,
  onLongPress,
}: MapViewProps) {
  const isGoogle = Platform.OS === 'android';
  const map = useRef<MapView>(null);
  const [isReady, setReady] = useState(false);
  const latest = useRef(initialCamera);
  // Apple's map doesn't say who moved it.
  const touched = useRef(false);
  // How far the map's idea of its centre lies from the middle of the view.
  const lean = useRef({ x: 0, y: 0 });

  function show(camera: Camera, animated: boolean) {
    if (!isGoogle) {
      const region = toAppleRegion({ ...camera, center: pointAt(lean.current, camera) }, size);
      map.current?.animateToRegion(region, animated ? CAMERA_MOVE_MS : 0);
    } else if (animated) {
      map.current?.animateCamera(toGoogleCamera(camera), { duration: CAMERA_MOVE_MS });
    } else {
      map.current?.setCamera(toGoogleCamera(camera));
    }
  }

  useImperativeHandle(ref, () => ({
    moveTo(camera, animated) {
      // Apple's map is silent until an animation ends, so none may start that goes nowhere.
      if (isReady) show(camera, animated && !looksTheSame(camera, latest.current));
      latest.current = camera;
      touched.current = false;
    },
  }));

  function start() {
    setReady(true);
    show(latest.current, false);
  }

  function report(region: Region, { isGesture }: Details) {
    latest.current = toCamera(region, size);
    const move = { camera: latest.current, byWatcher: isGesture || touched.current };
    onMove?.({ ...move, settled: false });
    return move;
  }

  // A region's centre is not what is under the crosshair: Android averages the latitudes of
  // the edges, and iOS leaves out the safe areas. So ask what is in the middle.
  async function settle(region: Region, details: Details) {
    const { camera: reported, byWatcher } = report(region, details);
    const middle = await map.current
      ?.coordinateForPoint({ x: size.width / 2, y: size.height / 2 })
      .catch(() => region);
    if (!middle || latest.current !== reported) return;
    latest.current = { center: toPoint(middle), zoom: reported.zoom };
    lean.current = offsetOf(reported.center, latest.current);
    onMove?.({ camera: latest.current, byWatcher, settled: true });
  }

  // The same above as below, so that the camera stays in the middle.
  const padding = { top: coveredBelow, right: 0, bottom: coveredBelow, left: 0 };
  const ownProps = isGoogle
    ? { initialCamera: toGoogleCamera(initialCamera), mapPadding: isReady ? padding : undefined }
    : {
        initialRegion: toAppleRegion(initialCamera, size),
        appleLogoInsets: { ...padding, top: 0 },
        legalLabelInsets: { ...padding, top: 0 },
      };

  return (
    <View
      style={[StyleSheet.absoluteFill, still && styles.still]}
      onTouchStart={() => (touched.current = true)}
    >
      <MapView
        {...ownProps}
        ref={map}
        style={StyleSheet.absoluteFill}
        mapType={satellite ? 'hybrid' : 'standard'}
        userInterfaceStyle="light"
        scrollEnabled={!still}
        zoomEnabled={!still}
        scrollDuringRotateOrZoomEnabled={!zoomsOnCenter}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsIndoors={false}
        onMapReady={start}
        onRegionChange={report}
        onRegionChangeComplete={settle}
        onLongPress={({ nativeEvent }) => onLongPress?.(toPoint(nativeEvent.coordinate))}
      >
        {shapes.map((shape) => {
          const paint = { strokeColor: shape.stroke, strokeWidth: 1.5, fillColor: shape.fill };
          return shape.kind === 'circle' ? (
            <Circle
              key={shape.id}
              center={toLatLng(shape.center)}
              radius={shape.radiusMeters}
              {...paint}
            />
          ) : (
            <Polygon
              key={shape.id}
              coordinates={cornersOf(shape.bounds).map(toLatLng)}
              {...paint}
            />
          );
        })}
        {markers.map((marker) => (
          <PhoneMapMarker key={marker.id} marker={marker} />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  still: { pointerEvents: 'none' },
});
