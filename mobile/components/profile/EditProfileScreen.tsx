import { Button } from '@/components/common/Button';
import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useProfileForm } from '@/hooks/useProfileForm';
import { queryClient } from '@/lib/cache/queryClient';
import { toast } from '@/lib/toast';
import { updateMe } from '@/services/api/me';
import { useMe } from '@/stores/session';
import { ProfileFields } from './ProfileFields';

export function EditProfileScreen() {
  const form = useProfileForm(useMe(), async (fields) => {
    const profile = await updateMe(fields);
    void queryClient.invalidateQueries();
    return profile;
  });
  const leave = useLeaveGuard(form.changed);

  function finish() {
    toast('Profile saved');
    leave();
  }

  return (
    <Screen
      background="surface"
      header={<Header title="Edit profile" />}
      footer={<Button label="Save" busy={form.busy} onPress={() => form.submit(finish)} />}
    >
      <ProfileFields form={form} />
    </Screen>
  );
}
