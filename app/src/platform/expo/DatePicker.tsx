import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { PickerDialog } from '../../components/ui/PickerDialog';
import { useFormatter } from '../../i18n/hooks';
import type { DatePickerProps } from '../types';

/** Without a minimum, Android's picker moves every date before 1970 to 1 January 1970. */
const MINIMUM_DATE = new Date(1900, 0, 1);

function getPickerOptions({ mode, value, maximumDate }: DatePickerProps) {
  return mode === 'date'
    ? {
        mode,
        value: dayjs(value).hour(12).toDate(),
        minimumDate: MINIMUM_DATE,
        maximumDate: dayjs(maximumDate).endOf('day').toDate(),
      }
    : { mode, value: dayjs(`${maximumDate}T${value}`).toDate() };
}

function formatSelection(mode: DatePickerProps['mode'], date: Date): string {
  return dayjs(date).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm');
}

function AndroidDatePicker(props: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getPickerOptions(props),
      onValueChange: (_event, date) => props.onConfirm(formatSelection(props.mode, date)),
      onDismiss: props.onCancel,
      onError: props.onCancel,
    })
  );
  useEffect(() => openDialog(), []);
  return null;
}

function IosDatePicker(props: DatePickerProps) {
  const { language } = useFormatter();
  const options = getPickerOptions(props);
  const [selection, setSelection] = useState(options.value);
  return (
    <PickerDialog
      title={props.title}
      onCancel={props.onCancel}
      onConfirm={() => props.onConfirm(formatSelection(props.mode, selection))}
    >
      <DateTimePicker
        {...options}
        value={selection}
        display="spinner"
        themeVariant="dark"
        locale={language}
        onValueChange={(_event, date) => setSelection(date)}
      />
    </PickerDialog>
  );
}

export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
