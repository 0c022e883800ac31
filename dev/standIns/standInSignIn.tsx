import type { Identity, Page } from '@nestwick/contract';
import axios from 'axios';
import { create } from 'zustand';
import { Button } from '@/components/common/Button';
import { newId } from '@/lib/newId';
import type { PlatformSignIn } from '@/services/device/types';
import { TEST_ACCOUNTS } from '../demo/accounts';

type Chosen = { subject: string } | 'new' | null;

export const useAccountChoice = create<{
  accounts: typeof TEST_ACCOUNTS;
  choose: (chosen: Chosen) => void;
} | null>(() => null);

const MADE_HERE = 'new-';

export function standInSignIn(apiUrl: string, name: PlatformSignIn['name']): PlatformSignIn {
  const issuer = axios.create({ baseURL: `${apiUrl}/dev`, timeout: 10_000 });
  issuer.interceptors.response.use(null, (cause: unknown) =>
    Promise.reject(
      new Error(`Can’t reach ${name}. Check your connection and try again.`, { cause }),
    ),
  );

  return {
    name,
    Button: ({ onPress }) => <Button label={`Sign in with ${name}`} look="ink" onPress={onPress} />,

    async request() {
      // Listed by the server, so that an account made in one browser can be chosen in another.
      const made = await issuer.get<Page<{ subject: string; displayName: string }>>('/accounts', {
        params: { prefix: MADE_HERE },
      });
      const accounts = [
        ...made.data.items.map((account) => ({ ...account, role: 'Made by you' })),
        ...TEST_ACCOUNTS,
      ];
      const chosen = await new Promise<Chosen>((choose) =>
        useAccountChoice.setState({ accounts, choose }, true),
      );
      useAccountChoice.setState(null, true);
      if (!chosen) return null;
      const subject = chosen === 'new' ? MADE_HERE + newId() : chosen.subject;
      return (await issuer.post<Identity>('/identity', { subject })).data;
    },

    // The chooser opens every time.
    forget: () => Promise.resolve(),
  };
}
