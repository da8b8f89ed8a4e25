import { createErrorMap } from '@cleartide/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useId, useRef, type BaseSyntheticEvent } from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { getErrorMessage, RequestError } from '../api/httpClient';
import { requestConfirmation, type Confirmation } from '../components/Confirmation';
import { showToast } from '../components/Toasts';
import { formatter } from '../lib/format';
import { setFormDirty } from './unsavedChanges';
import { useDraftRecovery } from './useDraftRecovery';

const errorMap = createErrorMap(formatter);

class SubmitCancelledError extends Error {}

/** For use in `save`. Declining stops the save and leaves the form as it is, without an error. */
export async function requireConfirmation(confirmation: Confirmation): Promise<void> {
  if (!(await requestConfirmation(confirmation))) throw new SubmitCancelledError();
}

export interface SubmitFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<Input>;
  /** `submitterName` is the `name` of the submit button that was pressed. */
  save: (values: Output, submitterName: string | undefined) => Promise<unknown>;
  successMessage?: string;
  onSaved?: (values: Output) => void;
  /** Identifies the input to restore after an involuntary sign-out. */
  draftKey?: string;
  /** Leaving does not ask for confirmation. */
  isDisposable?: boolean;
}

export interface SubmitForm<Input extends FieldValues, Output> extends UseFormReturn<
  Input,
  unknown,
  Output
> {
  submit: (event: BaseSyntheticEvent) => Promise<void>;
  hasUnsavedInput: boolean;
}

/** Shows each of the server's field errors beside its field, and any other failure on the form. */
function showSaveError<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  error: unknown
) {
  const fieldErrors = error instanceof RequestError ? Object.entries(error.fields) : [];
  if (fieldErrors.length === 0) form.setError('root', { message: getErrorMessage(error) });
  for (const [path, message] of fieldErrors) {
    const isTextField = typeof get(form.getValues(), path) === 'string';
    form.setError(isTextField ? (path as Path<Input>) : 'root', { message }, { shouldFocus: true });
  }
}

/** A form that validates with `schema`, saves once at a time and keeps its input when saving fails. */
export function useSubmitForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  save,
  successMessage,
  onSaved,
  draftKey,
  isDisposable,
}: SubmitFormOptions<Input, Output>): SubmitForm<Input, Output> {
  const formId = useId();
  const isSubmittingRef = useRef(false);
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: errorMap }),
    defaultValues: defaultValues as DefaultValues<Input>,
  });
  const hasUnsavedInput = form.formState.isDirty && !isDisposable;

  useDraftRecovery(form, draftKey);
  useEffect(() => {
    setFormDirty(formId, hasUnsavedInput);
    return () => setFormDirty(formId, false);
  }, [formId, hasUnsavedInput]);

  async function saveValues(values: Output, event?: BaseSyntheticEvent) {
    const submitter =
      event?.nativeEvent instanceof SubmitEvent ? event.nativeEvent.submitter : null;
    try {
      await save(values, submitter?.getAttribute('name') ?? undefined);
    } catch (error) {
      if (!(error instanceof SubmitCancelledError)) showSaveError(form, error);
      return;
    }
    setFormDirty(formId, false);
    if (successMessage) showToast(successMessage);
    onSaved?.(values);
  }

  async function submit(event: BaseSyntheticEvent) {
    event.preventDefault();
    // React propagates a dialog's submit event through its portal to any enclosing form.
    event.stopPropagation();
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    await form
      .handleSubmit(saveValues)(event)
      .finally(() => (isSubmittingRef.current = false));
  }

  return { ...form, submit, hasUnsavedInput };
}
