import { Header } from '@/components/common/Header';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { TaskButton } from '@/components/common/TaskButton';
import { Text } from '@/components/common/Text';
import { useEntitlement } from '@/hooks/useEntitlement';
import { eraseAccountFromDevice } from '@/lib/session/signOut';
import { toast } from '@/lib/toast';
import { deleteAccount } from '@/services/api/account';
import { services } from '@/services/services';
import { ask } from '@/stores/dialogs';
import { useMe } from '@/stores/session';

const STILL_BILLED = 'The store goes on billing you for Premium until you cancel there.';

export function DeleteAccountScreen() {
  const { isPremium } = useMe();
  const subscription = useEntitlement().data?.subscription;
  const willBeBilled = subscription?.autoRenew ?? isPremium;

  async function confirmAndDelete() {
    const agreed = await ask({
      title: 'Delete your account?',
      text: `Your whole journal goes with it, for good. ${willBeBilled ? STILL_BILLED : ''}`.trim(),
      yes: 'Delete',
      no: 'Keep it',
      destructive: true,
    });
    if (!agreed) return;
    await deleteAccount();
    await eraseAccountFromDevice();
    toast('Your account is deleted');
  }

  return (
    <Screen
      background="surface"
      header={<Header title="Delete account" />}
      footer={<TaskButton look="danger" label="Delete my account" task={confirmAndDelete} />}
    >
      <Text role="heading" variant="heading">
        This can’t be undone
      </Text>
      <Text variant="article">
        Deleting your account removes your profile, every post with its photos and videos, and your
        comments, likes and bonds. Drafts and unsent posts on this device go too.
      </Text>
      <Text variant="article">
        You are signed out on every device, and nobody can see any of it from that moment. The photo
        and video files are erased within a day.
      </Text>
      {willBeBilled && (
        <Notice tone="waiting" title="This doesn’t end your subscription" text={STILL_BILLED}>
          {subscription && (
            <TaskButton
              small
              look="outline"
              label="Cancel in the store"
              task={() => services().openStoreSubscriptions(subscription)}
            />
          )}
        </Notice>
      )}
    </Screen>
  );
}
