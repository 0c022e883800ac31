import { useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';
import type { Size } from '@/services/device/mapView';

interface Props extends Omit<ViewProps, 'children'> {
  children: (size: Size) => ReactNode;
}

/** A map's camera and bounds depend on its size, so it is drawn once that is known. */
export function MeasuredBox({ children, ...box }: Props) {
  const [size, setSize] = useState<Size | null>(null);

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const { width, height } = layout;
    // No camera fits a box that has no room.
    if (width && height && (width !== size?.width || height !== size.height))
      setSize({ width, height });
  }

  return (
    <View {...box} onLayout={measure}>
      {size && children(size)}
    </View>
  );
}
