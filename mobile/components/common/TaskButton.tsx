import { useMutation } from '@tanstack/react-query';
import type { ComponentProps } from 'react';
import { toastError } from '@/lib/toast';
import { Button } from './Button';

interface Props extends Omit<ComponentProps<typeof Button>, 'onPress' | 'busy'> {
  task: () => Promise<unknown>;
}

/** Busy while its task runs, and says why if the task fails. */
export function TaskButton({ task, ...button }: Props) {
  const { mutate, isPending } = useMutation({ mutationFn: () => task(), onError: toastError });
  return <Button {...button} busy={isPending} onPress={mutate} />;
}
