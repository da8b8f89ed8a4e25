import type { PropsWithChildren } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslate } from '../../i18n/hooks';
import { Button, ErrorCallout, ScrollScreen, Text } from '../ui';
import type { Submission } from './useSubmit';

interface FormScreenProps<Input extends FieldValues, Output> extends PropsWithChildren {
  title?: string;
  /** "Save" by default. */
  submitLabel?: string;
  form: UseFormReturn<Input, unknown, Output>;
  submission: Submission;
}

/** Subscribes to the form's state by itself, so that submitting does not render every field again. */
function FormFooter({
  submitLabel,
  submit,
  error,
}: Submission & { submitLabel: string | undefined }) {
  const t = useTranslate();
  const { errors, isSubmitting } = useFormState();
  return (
    <>
      <ErrorCallout error={error} />
      {/* The field at fault can be scrolled out of view. */}
      {Object.keys(errors).length > 0 && (
        <Text variant="badge" tone="urgent" className="text-center">
          {t('form.checkFields')}
        </Text>
      )}
      <Button
        label={error ? t('common.retry') : (submitLabel ?? t('common.save'))}
        isBusy={isSubmitting}
        onPress={submit}
      />
    </>
  );
}

/** A screen of form fields, with the main button above the keyboard. */
export function FormScreen<Input extends FieldValues, Output>({
  title,
  submitLabel,
  form,
  submission,
  children,
}: FormScreenProps<Input, Output>) {
  return (
    <FormProvider {...form}>
      <ScrollScreen title={title} footer={<FormFooter {...submission} submitLabel={submitLabel} />}>
        {children}
      </ScrollScreen>
    </FormProvider>
  );
}
