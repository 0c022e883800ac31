import { View } from 'react-native';
import { ChimeIcon } from '@/assets/icon/settings/ChimeIcon';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { SwitchRow } from '@/components/common/SwitchRow';
import { TaskButton } from '@/components/common/TaskButton';
import { usePushOptIn } from '@/hooks/usePushOptIn';
import { services } from '@/services/services';
import { colors, scaledStyles } from '@/theme';

export function PushSetting() {
  const styles = useStyles();
  const push = usePushOptIn();
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <ChimeIcon color={colors.amberInk} />
        <View style={styles.fill}>
          <SwitchRow
            label="Push notifications"
            detail="Bonds and comments"
            on={push.on}
            disabled={push.busy}
            onChange={push.set}
          />
        </View>
      </View>
      {push.denied && (
        <Notice
          tone="danger"
          text="Notifications are turned off for Nestwick on this device. Allow them in its settings, then try again."
        >
          <TaskButton
            small
            look="outline"
            label="Open settings"
            task={() => services().openSystemSettings()}
          />
        </Notice>
      )}
    </Card>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  card: { paddingVertical: size(11), backgroundColor: colors.canvas },
  line: { flexDirection: 'row', alignItems: 'center', gap: size(12) },
  fill: { flex: 1 },
}));
