import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button, type ButtonProps } from '../components/Button';
import { Dialog, DialogActions } from '../components/Dialog';
import { Notice } from '../components/Notice';
import { scrollIntoView } from './fields';
import { confirmLeaving } from './unsavedChanges';
import type { SubmitForm } from './useSubmitForm';

interface FormProps<Input extends FieldValues, Output> {
  form: SubmitForm<Input, Output>;
  children?: ReactNode;
}

export function Form<Input extends FieldValues, Output>({
  form,
  children,
}: FormProps<Input, Output>) {
  return (
    <form noValidate onSubmit={form.submit} className="flex flex-col gap-4">
      {children}
    </form>
  );
}

/** Shows a failure that belongs to no single field. */
export function FormError<Input extends FieldValues, Output>({ form }: FormProps<Input, Output>) {
  const message = form.formState.errors.root?.message;
  if (!message) return null;
  return (
    <div ref={scrollIntoView}>
      <Notice tone="urgent">{message}</Notice>
    </div>
  );
}

export function SubmitButton<Input extends FieldValues, Output>({
  form,
  ...buttonProps
}: FormProps<Input, Output> & Omit<ButtonProps, 'form'>) {
  return (
    <Button type="submit" variant="primary" isBusy={form.formState.isSubmitting} {...buttonProps} />
  );
}

interface FormDialogProps<Input extends FieldValues, Output> extends FormProps<Input, Output> {
  title: string;
  description: string;
  submitLabel: string;
  onClose: () => void;
}

export function FormDialog<Input extends FieldValues, Output>({
  form,
  title,
  description,
  submitLabel,
  onClose,
  children,
}: FormDialogProps<Input, Output>) {
  async function requestClose() {
    if (await confirmLeaving(form.hasUnsavedInput)) onClose();
  }

  return (
    <Dialog title={title} onClose={requestClose}>
      <Form form={form}>
        <p className="text-muted">{description}</p>
        {children}
        <FormError form={form} />
        <DialogActions>
          <Button onClick={requestClose}>Cancel</Button>
          <SubmitButton form={form}>{submitLabel}</SubmitButton>
        </DialogActions>
      </Form>
    </Dialog>
  );
}
