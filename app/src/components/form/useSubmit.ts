import { useRef, useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { ServerError } from '../../services/http/requestError';

/** Shows the server's messages on the form's fields. Returns whether any field matched. */
export function showFieldErrors<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  fields: Record<string, string> = {}
): boolean {
  const matches = Object.entries(fields).filter(
    ([name]) => form.getValues(name as Path<Input>) !== undefined
  );
  for (const [name, message] of matches)
    form.setError(name as Path<Input>, { message }, { shouldFocus: true });
  return matches.length > 0;
}

export interface Submission {
  submit: () => Promise<void>;
  /** A failure that belongs to no field. */
  error: unknown;
}

/** Validates and submits a form once, however quickly its button is tapped again. */
export function useSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  onValid: (values: Output) => Promise<unknown>
): Submission {
  const isSubmitting = useRef(false);
  const [error, setError] = useState<unknown>();

  async function submit() {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    setError(undefined);
    try {
      await form.handleSubmit(onValid)();
    } catch (failure) {
      if (!(failure instanceof ServerError && showFieldErrors(form, failure.reply.fields)))
        setError(failure);
    } finally {
      isSubmitting.current = false;
    }
  }

  return { submit, error };
}
