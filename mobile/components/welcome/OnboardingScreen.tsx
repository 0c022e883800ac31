import { useState } from 'react';
import { Button } from '@/components/common/Button';
import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { ProfileFields } from '@/components/profile/ProfileFields';
import { useProfileForm } from '@/hooks/useProfileForm';
import { closeAccount } from '@/lib/session/account';
import { hasCode } from '@/services/api/apiError';
import { createProfile, updateMe } from '@/services/api/me';
import { AgeCheckbox } from './AgeCheckbox';

export function OnboardingScreen() {
  const [ageConfirmed, setAgeConfirmed] = useState(false);
  const form = useProfileForm({ displayName: '', bio: '', photoUrl: null }, (fields) =>
    createProfile({ ...fields, ageConfirmed: true }).catch((error: unknown) =>
      // An earlier try got through, though its reply didn't.
      hasCode(error, 'profile_exists') ? updateMe(fields) : Promise.reject(error),
    ),
  );

  const footer = (
    <>
      {!ageConfirmed && (
        <Text variant="secondary" color="muted" centered>
          Nestwick is for US adults. Tick the box to save.
        </Text>
      )}
      <Button label="Save" disabled={!ageConfirmed} busy={form.busy} onPress={form.submit} />
    </>
  );

  return (
    <Screen
      background="surface"
      header={<Header title="Set up your profile" onBack={closeAccount} />}
      footer={footer}
    >
      <ProfileFields form={form} />
      <AgeCheckbox checked={ageConfirmed} onChange={setAgeConfirmed} />
    </Screen>
  );
}
