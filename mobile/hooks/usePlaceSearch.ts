import { LIMITS, tidyLine, type Point } from '@nestwick/contract';
import { createNameIndex } from '@nestwick/contract/names';
import { parseCoordinates, placeWords } from '@nestwick/contract/places';
import { keepPreviousData, queryOptions, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { queryClient } from '@/lib/cache/queryClient';
import { placeDestination, pointDestination, type Destination } from '@/lib/places/destination';
import { searchPlaces } from '@/services/api/geo';
import { useRecentPlaces } from '@/stores/recentPlaces';
import { useIsSettled } from './useIsSettled';

const TYPING_PAUSE_MS = 150;
const BEGUN_COORDINATES = /^[ns]? ?[-−+]?\d{1,3}[.°º]/i;

function placesQuery(text: string, { lat, lng }: Point) {
  const name = [...tidyLine(text).toLowerCase()].slice(0, LIMITS.searchText).join('');
  // Ranking needs no more, and a small pan keeps the cached results.
  const near = { lat: Number(lat.toFixed(1)), lng: Number(lng.toFixed(1)) };
  return queryOptions({
    queryKey: ['geo', 'places', name, near],
    queryFn: async ({ signal }) =>
      (await searchPlaces(name, near, signal)).items.map(placeDestination),
    staleTime: Infinity,
  });
}

/** Where the keyboard's search key leads, even if it is pressed before the results have come. */
export async function bestDestination(text: string, near: Point): Promise<Destination | undefined> {
  const position = parseCoordinates(text);
  if (position) return position.status === 'inside' ? pointDestination(position.point) : undefined;
  return text.trim() ? (await queryClient.fetchQuery(placesQuery(text, near)))[0] : undefined;
}

/** All that a search's text can lead to. Only `query` needs the network. */
export function usePlaceSearch(text: string, near: Point) {
  const position = useMemo(() => parseCoordinates(text), [text]);
  const isHalfPosition = !position && BEGUN_COORDINATES.test(text.trim());

  const isSettled = useIsSettled(text, TYPING_PAUSE_MS);
  const query = useQuery({
    ...placesQuery(text, near),
    enabled: isSettled && !position && !isHalfPosition,
    placeholderData: keepPreviousData,
  });

  const { places } = useRecentPlaces();
  const matches = createNameIndex(places, ({ title, detail }) => [
    placeWords(`${title} ${detail}`),
  ])(placeWords(text));
  const recent = places.filter((place) => matches.some(({ item }) => item === place));

  return { position, isHalfPosition, query, recent };
}
