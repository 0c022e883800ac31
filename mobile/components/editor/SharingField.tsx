import { coarsePoint, type Post } from '@nestwick/contract';
import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Field } from '@/components/common/Field';
import { Notice } from '@/components/common/Notice';
import { SwitchRow } from '@/components/common/SwitchRow';
import { Text } from '@/components/common/Text';
import { SpotMap } from '@/components/map/SpotMap';
import { formatPoint } from '@/lib/format';
import type { Changes } from '@/lib/posts/postEdit';
import { scaledStyles } from '@/theme';
import { AudienceCard } from './AudienceCard';

interface Props {
  post: Post;
  /** Why this species can be public only as approximate. */
  sensitive: string | null;
  showsMap: boolean;
  onChange: (changes: Changes) => void;
}

export const SharingField = memo(function SharingField({
  post,
  sensitive,
  showsMap,
  onChange,
}: Props) {
  const styles = useStyles();
  const { visibility, coarsePublic } = post;
  const isPublic = visibility === 'public';
  const who = isPublic ? 'Everyone sees' : 'Only your bonds see';
  const what = coarsePublic
    ? `this square, at ${formatPoint(coarsePoint(post), 2)}. The exact spot stays with you.`
    : `this exact spot, at ${formatPoint(post)}.`;

  return (
    <Field label="Who sees it">
      <View style={styles.parts}>
        <View role="radiogroup" aria-label="Who sees it" style={styles.cards}>
          <AudienceCard
            visibility="bonds"
            chosen={!isPublic}
            onChoose={() => onChange({ visibility: 'bonds' })}
          />
          <AudienceCard
            visibility="public"
            chosen={isPublic}
            onChoose={() => onChange({ visibility: 'public', coarsePublic: true })}
          />
        </View>
        {(isPublic || coarsePublic) && (
          <SwitchRow
            label="Approximate location"
            detail="Rounds to 2 decimals, about half a mile"
            on={coarsePublic}
            disabled={isPublic && !!sensitive}
            onChange={(on) => onChange({ coarsePublic: on })}
          />
        )}
        {isPublic && sensitive !== null && (
          <Notice tone="waiting" title="Sensitive species" text={sensitive} />
        )}
        <SpotMap
          point={post}
          visibility={visibility}
          coarse={coarsePublic}
          showExactPin={!coarsePublic}
          waits={!showsMap}
        />
        <Text variant="secondary" color="muted" centered>
          {who} {what}
        </Text>
        <Button
          small
          look="quiet"
          label="How to share responsibly"
          onPress={() => router.navigate('/guide')}
        />
      </View>
    </Field>
  );
});

const useStyles = scaledStyles(({ size }) => ({
  parts: { gap: size(12) },
  cards: { flexDirection: 'row', gap: size(8) },
}));
