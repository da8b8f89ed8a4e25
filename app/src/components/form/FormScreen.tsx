import type { PropsWithChildren } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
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

/** A screen of form fields, with the main button above the keyboard. */
export function FormScreen<Input extends FieldValues, Output>({
  title,
  submitLabel,
  form,
  submission,
  children,
}: FormScreenProps<Input, Output>) {
  const t = useTranslate();
  const { submit, isBusy, error, hasFieldErrors } = submission;
  const footer = (
    <>
      <ErrorCallout error={error} />
      {/* The field at fault can be scrolled out of view. */}
      {hasFieldErrors && (
        <Text variant="badge" tone="urgent" className="text-center">
          {t('form.checkFields')}
        </Text>
      )}
      <Button
        label={error ? t('common.retry') : (submitLabel ?? t('common.save'))}
        isBusy={isBusy}
        onPress={submit}
      />
    </>
  );
  return (
    <ScrollScreen title={title} footer={footer}>
      <FormProvider {...form}>{children}</FormProvider>
    </ScrollScreen>
  );
}
