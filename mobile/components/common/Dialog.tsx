import { ScrollView, View } from 'react-native';
import { CautionIcon } from '@/assets/icon/common/CautionIcon';
import type { OpenQuestion } from '@/stores/dialogs';
import { colors, scaledStyles, space } from '@/theme';
import { Button } from './Button';
import { Card } from './Card';
import { Text } from './Text';

interface Props {
  question: OpenQuestion;
}

export function Dialog({ question }: Props) {
  const styles = useStyles();
  const {
    icon: Glyph = CautionIcon,
    title,
    text,
    yes,
    no = 'Cancel',
    destructive,
    answer,
  } = question;
  return (
    <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
      <Card style={styles.dialog}>
        <Glyph size={30} color={destructive ? colors.danger : colors.blue} />
        <Text role="heading" variant="title" centered style={styles.wide}>
          {title}
        </Text>
        <Text variant="secondary" color="muted" centered style={styles.wide}>
          {text}
        </Text>
        <View style={styles.buttons}>
          <Button
            small
            label={no}
            look={destructive ? 'primary' : 'outline'}
            onPress={() => answer(false)}
            style={styles.button}
          />
          <Button
            small
            label={yes}
            look={destructive ? 'danger' : 'primary'}
            onPress={() => answer(true)}
            style={styles.button}
          />
        </View>
      </Card>
    </ScrollView>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  scrim: { backgroundColor: colors.scrim },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: size(space.gutter),
  },
  dialog: { width: size(316), alignItems: 'center', gap: size(8), paddingTop: size(20) },
  wide: { alignSelf: 'stretch' },
  buttons: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: size(10),
    marginTop: size(10),
  },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
}));
