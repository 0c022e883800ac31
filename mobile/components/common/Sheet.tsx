import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { CloseIcon } from '@/assets/icon/common/CloseIcon';
import { colors, motion, scaledStyles, space } from '@/theme';
import { GrabBar } from './GrabBar';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { SheetBackground } from './SheetBackground';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  /** Nearly full height, for children that scroll by themselves. */
  tall?: boolean;
  children: ReactNode;
}

const CLEAR_OF_STATUS_BAR = 64;
const TALL = {
  snapPoints: ['100%'],
  enableDynamicSizing: false,
  enableContentPanningGesture: false,
};
const TIMING = { duration: motion.sheet };

/** A modal sheet as tall as its content, open while mounted. */
export function Sheet({ title, onClose, tall, children }: Props) {
  const styles = useStyles();
  const heading = (
    <View style={styles.heading}>
      <Text role="heading" variant="title" style={styles.fill}>
        {title}
      </Text>
      <IconButton icon={CloseIcon} label="Close" onPress={onClose} />
    </View>
  );
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={styles.fill}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animationConfigs={TIMING}
            backgroundComponent={SheetBackground}
            handleComponent={GrabBar}
            topInset={CLEAR_OF_STATUS_BAR}
            enablePanDownToClose
            {...(tall && TALL)}
            onClose={onClose}
          >
            {tall ? (
              <SafeAreaView edges={['bottom']} style={styles.fill}>
                {heading}
                {children}
              </SafeAreaView>
            ) : (
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                {heading}
                <SafeAreaView edges={['bottom']} style={styles.content}>
                  {children}
                </SafeAreaView>
              </BottomSheetScrollView>
            )}
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  fill: { flex: 1 },
  content: {
    gap: size(space.listGap),
    paddingHorizontal: size(space.card),
    paddingBottom: size(space.gutter),
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: size(space.gutter),
    paddingRight: size(space.card),
    paddingBottom: size(space.listGap),
  },
}));
