import type { Locality } from '@nestwick/contract';
import { STATE_NAMES } from '@nestwick/contract/places';
import { useState } from 'react';
import { formatLocality } from '@/lib/format';
import type { Camera } from '@/services/device/mapView';
import { useIsSettled } from './useIsSettled';
import { useLocality } from './useLocality';

const UNNAMED = 'In view';
const LOOKUP_MS = 800;

function nameOf(locality: Locality, zoom: number) {
  if (zoom >= 9 && locality.city) return formatLocality(locality);
  return (zoom >= 5 && STATE_NAMES[locality.state ?? '']) || UNNAMED;
}

/** The town, or from further out the state. It doesn't blink while the next name is looked up. */
export function useViewName({ center, zoom }: Camera) {
  const name = nameOf(useLocality(center), zoom);
  const hasLasted = useIsSettled(name, LOOKUP_MS);
  const [shown, setShown] = useState(name);
  if (name !== shown && (name !== UNNAMED || hasLasted)) setShown(name);
  return shown;
}
