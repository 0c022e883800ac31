import type { Locality, Place, Point } from '@nestwick/contract';

export interface Geocoder {
  search(text: string, near?: Point): Promise<Place[]>;
  reverse(point: Point): Promise<Locality>;
}
