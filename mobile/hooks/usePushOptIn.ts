import { useMutation } from '@tanstack/react-query';
import { acceptProfile } from '@/lib/session/profile';
import { toastError } from '@/lib/toast';
import { updateMe } from '@/services/api/me';
import { services } from '@/services/services';
import { useMe } from '@/stores/session';

async function setOptIn(wanted: boolean) {
  const pushToken = wanted ? await services().push.requestToken() : null;
  if (wanted && !pushToken) return 'denied';
  acceptProfile(await updateMe({ pushOptIn: wanted, pushToken }));
  return 'saved';
}

export function usePushOptIn() {
  const { mutate, isPending, data } = useMutation({ mutationFn: setOptIn, onError: toastError });
  return { on: useMe().pushOptIn, busy: isPending, denied: data === 'denied', set: mutate };
}
