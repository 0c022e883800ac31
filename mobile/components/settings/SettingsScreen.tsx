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
import { scaledStyles, space } from '@/theme';
import { OwnProfileLink } from './OwnProfileLink';
import { PushSetting } from './PushSetting';
import { GREY_PILL, SettingsLink } from './SettingsLink';

export function SettingsScreen() {
  const styles = useStyles();
  const { status, role } = useMe();
  const plan = usePlanSummary();
  useRefetchOnFocus(PROFILE_QUERY.queryKey);

  return (
    <Screen background="surface" header={<Header title="Settings" onBack={null} />}>
      <OwnProfileLink />
      <SuspendedNotice />
      {status === 'active' && (
        <View style={styles.group}>
          <SettingsLink icon={StarIcon} title="Subscription" detail={plan} to="/subscription" />
          <SettingsLink icon={PencilIcon} title="Edit profile" to="/profile/edit" />
          <PushSetting />
          <SettingsLink icon={SilenceIcon} title="Muted accounts" to="/muted" />
          {role === 'moderator' && (
            <SettingsLink icon={ShieldIcon} title="Moderation" to="/moderation" />
          )}
        </View>
      )}
      <View style={styles.group}>
        <SettingsLink
          icon={BookIcon}
          title="Responsible birding"
          detail="Guide and legal references"
          to="/guide"
        />
        <SettingsLink icon={EnvelopeIcon} title="Support" to="/support" />
        <SettingsLink icon={PageIcon} title="Terms of Use" to="/terms" />
        <SettingsLink icon={EyeIcon} title="Privacy Policy" to="/privacy" />
        <SettingsLink icon={AboutIcon} title="Credits" to="/credits" />
      </View>
      <View style={styles.group}>
        <Row
          icon={ExitIcon}
          title="Sign out"
          trailing={null}
          onPress={() => signOut().catch(toastError)}
          style={GREY_PILL}
        />
        <Row
          icon={BinIcon}
          title="Delete account"
          color="danger"
          onPress={() => router.navigate('/delete-account')}
          style={GREY_PILL}
        />
      </View>
      <Text variant="caption" color="muted" centered>
        Nestwick {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  group: { gap: size(space.listGap) },
}));
