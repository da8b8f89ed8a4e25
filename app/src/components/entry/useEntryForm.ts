import { useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useOnForeground } from '../../hooks/useOnForeground';
import { useSchemaForm } from '../form';

/** An untouched form takes its defaults again when the app returns, so "now" is never hours old. */
export function useEntryForm<Input extends FieldValues, Output>(
  createSchema: () => z.ZodType<Output, Input>,
  getDefaultValues: () => DefaultValues<NoInfer<Input>>
) {
  const [initialValues] = useState(getDefaultValues);
  const form = useSchemaForm<Input, Output>(createSchema, initialValues);
  const { isDirty } = form.formState;
  useOnForeground(() => {
    if (!isDirty) form.reset(getDefaultValues(), { keepErrors: true });
  });
  return form;
}
