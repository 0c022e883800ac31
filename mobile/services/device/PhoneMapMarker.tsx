import { useEffect, useState } from 'react';
import { Platform, View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarker } from './mapView';

interface Props {
  marker: MapMarker;
}

const DRAWING_MS = 300;

export function PhoneMapMarker({ marker }: Props) {
  const { point, label, view, size, anchor, layer, bundledImage, onPress } = marker;
  const image = Platform.OS === 'android' ? bundledImage : undefined;
  const [isLaidOut, setLaidOut] = useState(false);
  const [isDrawn, setDrawn] = useState(false);

  // Android redraws a tracked marker without end, and crops one that is untracked too soon.
  useEffect(() => {
    if (!isLaidOut) return;
    const timer = setTimeout(() => setDrawn(true), DRAWING_MS);
    return () => clearTimeout(timer);
  }, [isLaidOut]);

  return (
    <Marker
      coordinate={{ latitude: point.lat, longitude: point.lng }}
      // Google's map reads `anchor`, and Apple's `centerOffset`.
      anchor={{ x: 0.5, y: anchor === 'bottom' ? 1 : 0.5 }}
      centerOffset={{ x: 0, y: anchor === 'bottom' ? -size.height / 2 : 0 }}
      zIndex={layer}
      image={image}
      tracksViewChanges={!image && !isDrawn}
      accessibilityRole={onPress ? 'button' : 'image'}
      accessibilityLabel={label}
      onPress={onPress}
    >
      {image ? null : (
        <View collapsable={false} style={size} onLayout={() => setLaidOut(true)}>
          {view}
        </View>
      )}
    </Marker>
  );
}
