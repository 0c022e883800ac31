import Constants from 'expo-constants';
import { router } from 'expo-router';
import { View } from 'react-native';
import { AboutIcon } from '@/assets/icon/common/AboutIcon';
import { BinIcon } from '@/assets/icon/common/BinIcon';
import { PencilIcon } from '@/assets/icon/common/PencilIcon';
import { BookIcon } from '@/assets/icon/settings/BookIcon';
import { EnvelopeIcon } from '@/assets/icon/settings/EnvelopeIcon';
import { ExitIcon } from '@/assets/icon/settings/ExitIcon';
import { EyeIcon } from '@/assets/icon/settings/EyeIcon';
import { PageIcon } from '@/assets/icon/settings/PageIcon';
import { ShieldIcon } from '@/assets/icon/settings/ShieldIcon';
import { SilenceIcon } from '@/assets/icon/settings/SilenceIcon';
import { StarIcon } from '@/assets/icon/settings/StarIcon';
import { Header } from '@/components/common/Header';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { SuspendedNotice } from '@/components/safety/SuspendedNotice';
import { usePlanSummary } from '@/hooks/usePlanSummary';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { PROFILE_QUERY } from '@/lib/session/profile';
import { signOut } from '@/lib/session/signOut';
import { toastError } from '@/lib/toast';
import { useMe } from '@/stores/session';
import { colors, scaledStyles, space } from '@/theme';
import { OwnProfileLink } from './OwnProfileLink';
import { PushSetting } from './PushSetting';

export function SettingsScreen() {
  const styles = useStyles();
  const { status, role } = useMe();
  const plan = usePlanSummary();
  useRefetchOnFocus(PROFILE_QUERY.queryKey);
  const opens = (path: string) => ({ onPress: () => router.navigate(path), style: styles.row });

  return (
    <Screen background="surface" header={<Header title="Settings" onBack={null} />}>
      <OwnProfileLink />
      <SuspendedNotice />
      {status === 'active' && (
        <View style={styles.group}>
          <Row icon={StarIcon} title="Subscription" detail={plan} {...opens('/subscription')} />
          <Row icon={PencilIcon} title="Edit profile" {...opens('/profile/edit')} />
          <PushSetting />
          <Row icon={SilenceIcon} title="Muted accounts" {...opens('/muted')} />
          {role === 'moderator' && (
            <Row icon={ShieldIcon} title="Moderation" {...opens('/moderation')} />
          )}
        </View>
      )}
      <View style={styles.group}>
        <Row
          icon={BookIcon}
          title="Responsible birding"
          detail="Guide and legal references"
          {...opens('/guide')}
        />
        <Row icon={EnvelopeIcon} title="Support" {...opens('/support')} />
        <Row icon={PageIcon} title="Terms of Use" {...opens('/terms')} />
        <Row icon={EyeIcon} title="Privacy Policy" {...opens('/privacy')} />
        <Row icon={AboutIcon} title="Credits" {...opens('/credits')} />
      </View>
      <View style={styles.group}>
        <Row
          icon={ExitIcon}
          title="Sign out"
          trailing={null}
          onPress={() => signOut().catch(toastError)}
          style={styles.row}
        />
        <Row icon={BinIcon} title="Delete account" color="danger" {...opens('/delete-account')} />
      </View>
      <Text variant="caption" color="muted" centered>
        Nestwick {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  group: { gap: size(space.listGap) },
  row: { backgroundColor: colors.canvas },
}));
