import BottomSheet from '@gorhom/bottom-sheet';
import type { Bounds, MapFilter } from '@nestwick/contract';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { SheetBackground } from '@/components/common/SheetBackground';
import { useBackButton } from '@/hooks/useBackButton';
import { useSheetPosition } from '@/hooks/useSheetPosition';
import { useViewName } from '@/hooks/useViewName';
import { formatCount } from '@/lib/format';
import type { Camera } from '@/services/device/mapView';
import { motion } from '@/theme';
import { PostsInList } from './PostsInList';
import { SHEET_PEEK, SheetHeader, SheetHeading } from './SheetHeader';

export interface Listing {
  bounds: Bounds;
  count: number;
  isRough: boolean;
}

interface Props {
  camera: Camera;
  inView: Listing;
  /** Posts on one point. They raise the sheet, and fill it until it is lowered. */
  stack: Listing | null;
  filter: MapFilter;
  /** The server has answered for this view. */
  isKnown: boolean;
  onClosed: () => void;
}

const SNAP_POINTS = [SHEET_PEEK, '78%'];
const TIMING = { duration: motion.sheet };

function summarize({ count, isRough }: Listing, isKnown: boolean) {
  if (count === 0) return isKnown && !isRough ? 'No posts' : '';
  return (isRough ? 'About ' : '') + formatCount(count, 'post');
}

export function PostsSheet({ camera, inView, stack, filter, isKnown, onClosed }: Props) {
  const sheet = useRef<BottomSheet>(null);
  const { isOpen, openness } = useSheetPosition(onClosed);
  const open = () => sheet.current?.expand();
  const close = () => sheet.current?.collapse();
  useBackButton(isOpen, close);
  useEffect(() => {
    if (stack) sheet.current?.expand();
  }, [stack]);

  const place = useViewName(camera);
  const listing = stack ?? inView;

  const heading = {
    title: stack ? 'At this spot' : place,
    summary: summarize(listing, isKnown),
    isOpen,
    onPress: isOpen ? close : open,
  };
  return (
    <SheetHeading value={heading}>
      <View style={styles.room}>
        <BottomSheet
          ref={sheet}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          snapPoints={SNAP_POINTS}
          enableDynamicSizing={false}
          animateOnMount={false}
          animationConfigs={TIMING}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHeader}
          animatedIndex={openness}
        >
          {/* Only while raised, so that panning loads no list. */}
          {isOpen && <PostsInList bounds={listing.bounds} filter={filter} />}
        </BottomSheet>
      </View>
    </SheetHeading>
  );
}

const styles = StyleSheet.create({
  room: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
