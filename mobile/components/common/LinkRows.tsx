import { openURL } from 'expo-linking';
import { View } from 'react-native';
import { OutwardIcon } from '@/assets/icon/settings/OutwardIcon';
import { toastError } from '@/lib/toast';
import { colors, scaledStyles, space } from '@/theme';
import { Row } from './Row';

export interface OutsideLink {
  title: string;
  detail: string;
  url: string;
}

interface Props {
  links: OutsideLink[];
}

/** For a white screen. Each row opens a web page in the browser. */
export function LinkRows({ links }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.rows}>
      {links.map(({ url, ...words }) => (
        <Row
          key={url}
          role="link"
          {...words}
          trailing={<OutwardIcon size={18} color={colors.blue} />}
          onPress={() => openURL(url).catch(() => toastError(`Couldn’t open ${url}`))}
          style={styles.row}
        />
      ))}
    </View>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  rows: { gap: size(space.listGap) },
  row: { backgroundColor: colors.canvas },
}));
