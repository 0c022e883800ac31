import { Redirect } from 'expo-router';
import { useSession } from '@/stores/session';

export default function Start() {
  const { phase, wasSignedIn } = useSession();
  if (phase === 'member') return <Redirect href="/map" />;
  if (phase === 'onboarding') return <Redirect href="/onboarding" />;
  return <Redirect href={wasSignedIn ? '/sign-in' : '/intro'} />;
}
