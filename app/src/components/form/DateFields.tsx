import {
  formatOffsetDateTime,
  getClockTime,
  getLocalDay,
  getUtcOffsetMinutes,
  MINUTE_MS,
} from '@cleartide/core';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useServices } from '../../hooks/contexts';
import { useFormatter, useTranslate } from '../../i18n/hooks';
import { getDeviceOffsetMinutes } from '../../services/clock';
import { CalendarIcon, ClockIcon } from '../../theme/icons';
import { Columns, Field, PickerButton, type FieldProps } from '../ui';

interface DateButtonProps extends FieldProps {
  mode: 'date' | 'time';
  /** Empty when nothing is picked yet. The picker then opens at `initialValue`, or today. */
  value: string;
  initialValue?: string;
  valueText: string | undefined;
  onChange: (value: string) => void;
}

function DateButton({ mode, value, initialValue, onChange, ...buttonProps }: DateButtonProps) {
  const t = useTranslate();
  const { platform, clock } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerButton
        {...buttonProps}
        placeholder={t('form.chooseDate')}
        icon={mode === 'date' ? CalendarIcon : ClockIcon}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <platform.DatePicker
          mode={mode}
          title={buttonProps.label}
          value={value || (initialValue ?? clock.getToday())}
          maximumDate={clock.getToday()}
          onCancel={() => setIsOpen(false)}
          onConfirm={(picked) => {
            setIsOpen(false);
            if (picked !== value) onChange(picked);
          }}
        />
      )}
    </>
  );
}

export function FormDateField({
  name,
  label,
  initialValue,
}: {
  name: string;
  label: string;
  initialValue?: string;
}) {
  const { formatDate } = useFormatter();
  const { field, fieldState } = useController({ name });
  const date = String(field.value);
  const error = fieldState.error?.message;
  return (
    <Field label={label} error={error}>
      <DateButton
        mode="date"
        label={label}
        error={error}
        value={date}
        initialValue={initialValue}
        valueText={date ? formatDate(date) : undefined}
        onChange={field.onChange}
      />
    </Field>
  );
}

/** A time taken in the phone's zone gets that zone's offset on its new day. Any other keeps its own. */
function moveDateTime(dateTime: string, day: string, clockTime: string): string {
  const originalOffset = getUtcOffsetMinutes(dateTime);
  const isInPhoneZone = originalOffset === getDeviceOffsetMinutes(Date.parse(dateTime));
  const offset = isInPhoneZone
    ? getDeviceOffsetMinutes(dayjs(`${day}T${clockTime}`).valueOf())
    : originalOffset;
  return formatOffsetDateTime(Date.parse(`${day}T${clockTime}:00Z`) - offset * MINUTE_MS, offset);
}

export function FormDateTimeField({ name }: { name: string }) {
  const t = useTranslate();
  const { formatDay, formatTime } = useFormatter();
  const { clock } = useServices();
  const { field, fieldState } = useController({ name });
  const dateTime = String(field.value);
  const day = getLocalDay(dateTime);
  const clockTime = getClockTime(dateTime);
  const error = fieldState.error?.message;
  return (
    <Field label={t('form.when')} error={error}>
      <Columns>
        <DateButton
          mode="date"
          label={t('form.date')}
          error={error}
          value={day}
          valueText={formatDay(day, clock.getToday())}
          onChange={(newDay) => field.onChange(moveDateTime(dateTime, newDay, clockTime))}
        />
        <DateButton
          mode="time"
          label={t('form.time')}
          error={error}
          value={clockTime}
          valueText={formatTime(dateTime)}
          onChange={(newTime) => field.onChange(moveDateTime(dateTime, day, newTime))}
        />
      </Columns>
    </Field>
  );
}
