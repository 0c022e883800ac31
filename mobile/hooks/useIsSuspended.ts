import { useSession } from '@/stores/session';

export const useIsSuspended = () => useSession(({ profile }) => profile?.status === 'suspended');
