import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { z } from 'zod';
import { fieldErrors } from '@/lib/fieldErrors';
import { messageOf } from '@/services/api/apiError';

/** Sends a form once it passes the server's own schema. Errors show from the first attempt on. */
export function useSubmit<Body>(
  schema: z.ZodType<Body>,
  fields: unknown,
  send: (body: Body) => Promise<void>,
  onError?: (error: Error) => void,
) {
  const [attempted, setAttempted] = useState(false);
  const { mutate, isPending, error } = useMutation({ mutationFn: send, onError });
  const checked = schema.safeParse(fields);

  return {
    errors: fieldErrors(attempted ? checked.error : undefined),
    failure: error && messageOf(error),
    busy: isPending,
    submit(onSuccess?: () => void) {
      setAttempted(true);
      if (checked.success) mutate(checked.data, { onSuccess });
    },
  };
}
