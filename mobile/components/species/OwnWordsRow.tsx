import { characterCount, LIMITS } from '@nestwick/contract';
import { UNKNOWN_BIRD } from '@nestwick/contract/species';
import { StyleSheet } from 'react-native';
import { PencilIcon } from '@/assets/icon/common/PencilIcon';
import { BinocularsIcon } from '@/assets/icon/post/BinocularsIcon';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import { colors } from '@/theme';

interface Props {
  /** Blank offers "Unknown bird". */
  text: string;
  onChoose: (name: string) => void;
}

/** The way on for a bird that the list lacks, or that the watcher can't name. */
export function OwnWordsRow({ text, onChoose }: Props) {
  if (characterCount(text) > LIMITS.species) {
    const advice = `A species can have at most ${LIMITS.species} characters. The notes have room for more.`;
    return <Notice tone="danger" text={advice} />;
  }
  return (
    <Row
      icon={text ? PencilIcon : BinocularsIcon}
      title={text ? `Use “${text}”` : UNKNOWN_BIRD}
      detail={text ? 'Keep the name as you typed it' : 'You can name it later'}
      color="blue"
      onPress={() => onChoose(text || UNKNOWN_BIRD)}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 8, backgroundColor: colors.blueTint } });
