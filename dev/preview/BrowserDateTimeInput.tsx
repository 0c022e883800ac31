import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { fromWallClock } from '@/lib/wallClock';
import type { DateTimeInputProps } from '@/services/device/types';
import { colors, fonts, radius } from '@/theme';

export function BrowserDateTimeInput({ value, timeZone, onChange }: DateTimeInputProps) {
  return (
    <input
      type="datetime-local"
      aria-label="Date and time at the pin"
      defaultValue={format(new TZDate(value, timeZone), "yyyy-MM-dd'T'HH:mm")}
      onChange={({ target }) => {
        const time = fromWallClock(target.value, timeZone);
        if (time) onChange(time);
      }}
      style={style}
    />
  );
}

const style = {
  padding: 14,
  border: `1.5px solid ${colors.border}`,
  borderRadius: radius.field,
  font: `15px/22px ${fonts.regular}`,
};
