import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Row } from '@/components/common/Row';
import { formatClock, formatDay } from '@/lib/format';
import { colors } from '@/theme';
import type { DateTimeInputProps } from './types';

export function PhoneDateTimeInput({ value, timeZone, onChange }: DateTimeInputProps) {
  const [now] = useState(() => new Date());
  const picker = {
    value,
    timeZoneName: timeZone,
    maximumDate: now,
    onValueChange: (_: unknown, date: Date) => onChange(date),
  };
  if (Platform.OS === 'ios')
    return (
      <DateTimePicker
        {...picker}
        mode="datetime"
        display="inline"
        themeVariant="light"
        accentColor={colors.blue}
      />
    );

  // Android has one dialog for the date and another for the time.
  return (
    <>
      <Row
        title="Date"
        detail={formatDay(value.toISOString(), timeZone)}
        onPress={() => DateTimePickerAndroid.open({ ...picker, mode: 'date' })}
      />
      <Row
        title="Time"
        detail={formatClock(value.toISOString(), timeZone)}
        onPress={() => DateTimePickerAndroid.open({ ...picker, mode: 'time' })}
      />
    </>
  );
}
