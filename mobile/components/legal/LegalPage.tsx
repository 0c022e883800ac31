import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { scaledStyles } from '@/theme';

interface Props {
  title: string;
  /** Paragraphs under their headings. */
  sections: Record<string, string[]>;
  children?: ReactNode;
}

export function LegalPage({ title, sections, children }: Props) {
  const styles = useStyles();
  return (
    <Screen background="surface" header={<Header title={title} />}>
      {Object.entries(sections).map(([heading, paragraphs]) => (
        <View key={heading} style={styles.section}>
          <Text role="heading" aria-level={2} variant="title">
            {heading}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} variant="article">
              {paragraph}
            </Text>
          ))}
        </View>
      ))}
      {children}
    </Screen>
  );
}

const useStyles = scaledStyles(({ size }) => ({ section: { gap: size(8) } }));
