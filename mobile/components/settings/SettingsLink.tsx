import { router } from 'expo-router';
import type { Icon } from '@/assets/icon/strokeIcon';
import { Row } from '@/components/common/Row';
import { colors } from '@/theme';

interface Props {
  icon: Icon;
  title: string;
  detail?: string;
  to: string;
}

export const GREY_PILL = { backgroundColor: colors.canvas };

export function SettingsLink({ icon: Glyph, to, ...words }: Props) {
  return (
    <Row
      {...words}
      leading={<Glyph color={colors.amberInk} />}
      onPress={() => router.navigate(to)}
      style={GREY_PILL}
    />
  );
}
