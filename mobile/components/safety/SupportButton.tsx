import { router } from 'expo-router';
import { Button } from '@/components/common/Button';

export function SupportButton() {
  return (
    <Button
      small
      look="outline"
      label="Write to support"
      onPress={() => router.navigate('/support')}
    />
  );
}
