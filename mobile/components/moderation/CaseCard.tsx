import type { ModerationCase } from '@nestwick/contract';
import { upperFirst } from 'es-toolkit/string';
import { View } from 'react-native';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { TaskButton } from '@/components/common/TaskButton';
import { Text } from '@/components/common/Text';
import { REASON_LABELS } from '@/components/safety/wording';
import { formatAgo, formatCount } from '@/lib/format';
import { ruleOnCase } from '@/lib/social/rulings';
import { scaledStyles } from '@/theme';
import { CasePreview } from './CasePreview';

interface Props {
  reported: ModerationCase;
}

export function CaseCard({ reported }: Props) {
  const styles = useStyles();
  const { targetType, reportCount, reasons, notes, createdAt, preview } = reported;
  return (
    <Card>
      <View style={styles.line}>
        <Text role="heading" variant="title" style={styles.grow}>
          {upperFirst(targetType)} · {formatCount(reportCount, 'report')}
        </Text>
        <Text variant="caption" color="muted">
          {formatAgo(createdAt)}
        </Text>
      </View>
      <View style={styles.line}>
        {preview.hidden && <Badge tone="danger" label="Hidden from others" />}
        {reasons.map((reason) => (
          <Badge key={reason} tone="waiting" label={REASON_LABELS[reason]} />
        ))}
      </View>
      <CasePreview preview={preview} />
      {notes.map((note, index) => (
        <Text key={index} variant="secondary" color="muted">
          Reporter’s note: “{note}”
        </Text>
      ))}
      <View style={styles.line}>
        {targetType !== 'profile' && (
          <TaskButton
            small
            look="danger"
            label="Hide content"
            task={() => ruleOnCase(reported, 'hide')}
            style={styles.grow}
          />
        )}
        <TaskButton
          small
          look="danger"
          label="Suspend user"
          task={() => ruleOnCase(reported, 'suspend')}
          style={styles.grow}
        />
        <TaskButton
          small
          label="Dismiss"
          task={() => ruleOnCase(reported, 'dismiss')}
          style={styles.wide}
        />
      </View>
    </Card>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: size(8) },
  grow: { flexGrow: 1 },
  wide: { width: '100%' },
}));
