import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/theme';

interface Props {
  children: ReactNode;
}

export function SkyFade({ children }: Props) {
  return (
    <LinearGradient colors={[colors.blueTint, colors.blueTint, colors.surface]} style={styles.fill}>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
