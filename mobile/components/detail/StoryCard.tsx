import type { Post } from '@nestwick/contract';
import { speciesNamed } from '@nestwick/contract/species';
import { View } from 'react-native';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { StatusBadges } from '@/components/post/StatusBadges';
import { KINDS } from '@/components/post/wording';
import { colors, radius, scaledStyles, shadows, space } from '@/theme';

interface Props {
  post: Post;
  overlapsPhoto: boolean;
}

/** The species on its plate, the badges and the notes. */
export function StoryCard({ post, overlapsPhoto }: Props) {
  const styles = useStyles();
  const scientificName = speciesNamed(post.species)?.scientificName;
  return (
    <Card>
      <View style={overlapsPhoto && styles.plate}>
        <Text role="heading" variant="heading">
          {post.species}
        </Text>
        {scientificName !== undefined && (
          <Text variant="secondary" color="muted">
            {scientificName}
          </Text>
        )}
      </View>
      <View style={styles.badges}>
        <Badge {...KINDS[post.kind]} />
        <StatusBadges post={post} />
      </View>
      {!!post.notes && <Text selectable>{post.notes}</Text>}
    </Card>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  plate: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: -size(58),
    paddingHorizontal: size(space.card),
    paddingVertical: size(10),
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: size(6) },
}));
