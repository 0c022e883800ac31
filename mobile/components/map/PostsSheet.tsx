import BottomSheet from '@gorhom/bottom-sheet';
import type { Bounds, MapFilter } from '@nestwick/contract';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { ChevronIcon } from '@/assets/icon/common/ChevronIcon';
import { PinIcon } from '@/assets/icon/post/PinIcon';
import { GrabBar } from '@/components/common/GrabBar';
import { SheetBackground } from '@/components/common/SheetBackground';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { useBackButton } from '@/hooks/useBackButton';
import { useViewName } from '@/hooks/useViewName';
import { formatCount } from '@/lib/format';
import type { Camera } from '@/services/device/mapView';
import { colors, motion, scaledStyles, space } from '@/theme';
import { PostsInList } from './PostsInList';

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

export const SHEET_PEEK = 60;
const SNAP_POINTS = [SHEET_PEEK, '78%'];
const TIMING = { duration: motion.sheet };

function summarize({ count, isRough }: Listing, isKnown: boolean) {
  if (count === 0) return isKnown ? 'No posts' : '';
  return (isRough ? 'About ' : '') + formatCount(count, 'post');
}

export function PostsSheet({ camera, inView, stack, filter, isKnown, onClosed }: Props) {
  const styles = useStyles();
  const sheet = useRef<BottomSheet>(null);
  const [isOpen, setOpen] = useState(false);
  const open = () => sheet.current?.expand();
  const close = () => sheet.current?.collapse();
  useBackButton(isOpen, close);
  useEffect(() => {
    if (stack) sheet.current?.expand();
  }, [stack]);

  const place = useViewName(camera);
  const listing = stack ?? inView;
  const title = stack ? 'At this spot' : place;
  const summary = summarize(listing, isKnown);

  function settle(index: number) {
    setOpen(index > 0);
    if (index === 0) onClosed();
  }

  return (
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
      handleComponent={null}
      onAnimate={(_from, to) => to > 0 && setOpen(true)}
      onChange={settle}
    >
      <Tappable
        aria-label={['List of posts', title, summary].filter(Boolean).join(', ')}
        aria-expanded={isOpen}
        onPress={isOpen ? close : open}
        style={styles.header}
      >
        <GrabBar />
        <View style={styles.line}>
          <PinIcon size={20} color={colors.amberInk} fill={colors.amber} />
          <Text variant="title" numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.title}>
            {title}
          </Text>
          <Text variant="secondary" color="muted" maxFontSizeMultiplier={1.5}>
            {summary}
          </Text>
          <View style={isOpen ? styles.down : styles.up}>
            <ChevronIcon size={18} color={colors.muted} />
          </View>
        </View>
      </Tappable>
      {/* Only while raised, so that panning loads no list. */}
      {isOpen && <PostsInList bounds={listing.bounds} filter={filter} />}
    </BottomSheet>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  header: { height: SHEET_PEEK },
  line: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: size(6),
    paddingHorizontal: size(space.gutter - 4),
  },
  title: { flex: 1 },
  up: { transform: [{ rotate: '-90deg' }] },
  down: { transform: [{ rotate: '90deg' }] },
}));
