import { z } from 'zod';
import { LIMITS } from '../limits';
import { paragraphsSchema } from './common';

const NOT_AN_ADDRESS = 'Enter an e-mail address like name@example.com.';

export const supportMessageSchema = z.object({
  message: paragraphsSchema('A message', 1, LIMITS.supportMessage),
  replyTo: z
    .string(NOT_AN_ADDRESS)
    .trim()
    .max(254, NOT_AN_ADDRESS)
    .pipe(z.union([z.literal(''), z.email(NOT_AN_ADDRESS)], NOT_AN_ADDRESS))
    .optional(),
});
export type SupportMessage = z.infer<typeof supportMessageSchema>;
