import { LIMITS, supportMessageSchema } from '@nestwick/contract';
import { useState } from 'react';
import { Button } from '@/components/common/Button';
import { Header } from '@/components/common/Header';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSubmit } from '@/hooks/useSubmit';
import { toast } from '@/lib/toast';
import { writeToSupport } from '@/services/api/account';

export function SupportScreen() {
  const [message, setMessage] = useState('');
  const [replyTo, setReplyTo] = useState('');
  const leave = useLeaveGuard(message.trim() !== '');
  const form = useSubmit(supportMessageSchema, { message, replyTo }, async (written) => {
    await writeToSupport(written);
    toast('Message sent. Thank you.');
    leave();
  });

  const footer = (
    <>
      {!!form.failure && <Notice tone="danger" title="Not sent" text={form.failure} />}
      <Button label="Send message" busy={form.busy} onPress={form.submit} />
    </>
  );

  return (
    <Screen background="surface" header={<Header title="Support" />} footer={footer}>
      <Text color="muted">
        Ask a question, or tell us what went wrong or could be better. We don’t have your e-mail
        address, so add it if you’d like an answer.
      </Text>
      <TextField
        multiline
        label="Message"
        limit={LIMITS.supportMessage}
        value={message}
        error={form.errors.message}
        onChangeText={setMessage}
      />
      <TextField
        label="Your e-mail (optional)"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        value={replyTo}
        error={form.errors.replyTo}
        onChangeText={setReplyTo}
      />
    </Screen>
  );
}
