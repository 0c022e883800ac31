import { LIMITS, newReportSchema, reportReasonSchema, type ReportTarget } from '@nestwick/contract';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { Field } from '@/components/common/Field';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { useSubmit } from '@/hooks/useSubmit';
import { toast } from '@/lib/toast';
import { createReport } from '@/services/api/reports';
import { BLANK_REPORT, useReportDraft } from '@/stores/reportDraft';
import { scaledStyles } from '@/theme';
import { REASON_LABELS } from './wording';

interface Props {
  target: ReportTarget;
  onSent: () => void;
}

export function ReportForm({ target: { targetType, targetId }, onSent }: Props) {
  const styles = useStyles();
  const draft = useReportDraft((last) => (last.targetId === targetId ? last : BLANK_REPORT));
  const edit = (changes: Partial<typeof draft>) =>
    useReportDraft.setState({ ...draft, targetId, ...changes });

  const form = useSubmit(newReportSchema, { ...draft, targetType, targetId }, async (report) => {
    await createReport(report);
    onSent();
    useReportDraft.setState(BLANK_REPORT);
    toast('Report sent. Thank you.');
  });

  return (
    <View style={styles.form}>
      <Field label="What is wrong?" error={form.errors.reason}>
        <View role="radiogroup" aria-label="What is wrong?" style={styles.reasons}>
          {reportReasonSchema.options.map((reason) => (
            <Chip
              key={reason}
              label={REASON_LABELS[reason]}
              chosen={reason === draft.reason}
              onPress={() => edit({ reason })}
            />
          ))}
        </View>
      </Field>
      <TextField
        multiline
        label="Note (optional)"
        limit={LIMITS.reportNote}
        value={draft.note}
        error={form.errors.note}
        onChangeText={(note) => edit({ note })}
      />
      {form.failure ? (
        <Notice tone="danger" text={form.failure} />
      ) : (
        <Text variant="secondary" color="muted" centered>
          Only moderators see your report.
        </Text>
      )}
      <Button label="Send report" busy={form.busy} onPress={form.submit} />
    </View>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  form: { gap: size(16) },
  reasons: { flexDirection: 'row', flexWrap: 'wrap', gap: size(8) },
}));
