import type { Post } from '@nestwick/contract';
import { memo, useState } from 'react';
import { ClockIcon } from '@/assets/icon/common/ClockIcon';
import { Button } from '@/components/common/Button';
import { Field } from '@/components/common/Field';
import { FieldButton } from '@/components/common/FieldButton';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { useTimeZone } from '@/hooks/useTimeZone';
import { formatPinTime } from '@/lib/format';
import type { Changes } from '@/lib/posts/postEdit';
import { services } from '@/services/services';

interface Props {
  post: Post;
  error?: string;
  onChange: (changes: Changes) => void;
}

export const TimeField = memo(function TimeField({ post, error, onChange }: Props) {
  const { DateTimeInput } = services();
  const [picking, setPicking] = useState(false);
  const timeZone = useTimeZone(post);
  const shown = formatPinTime(post.observedAt, timeZone);
  return (
    <Field label="Date and time" error={error}>
      <FieldButton
        action="Change date and time"
        icon={ClockIcon}
        value={shown}
        invalid={!!error}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <Sheet title="When did you see it?" onClose={() => setPicking(false)}>
          <DateTimeInput
            value={new Date(post.observedAt)}
            timeZone={timeZone}
            onChange={(time) => onChange({ observedAt: time.toISOString(), timeZone })}
          />
          <Notice text="Give the local time at the pin, wherever you are now." />
          <Button label="Done" onPress={() => setPicking(false)} />
        </Sheet>
      )}
    </Field>
  );
});
