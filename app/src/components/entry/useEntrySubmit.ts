import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { useTranslate } from '../../i18n/hooks';
import { showFieldErrors, useLeaveGuard, useSubmit } from '../form';
import { useConfirm, useToast } from '../ui';

interface EntryOptions<Output> {
  /** The server's messages by form field, when the record needs fixing. */
  rejectedFields: Record<string, string> | undefined;
  /** A change that is not in the form's own fields, such as a photo. */
  hasOtherChanges?: boolean;
  listWarnings: (values: Output) => string[];
  save: (values: Output) => void;
}

/** The save flow of every entry form: validate, ask about unlikely values, store in the outbox, leave. */
export function useEntrySubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  { rejectedFields, hasOtherChanges = false, listWarnings, save }: EntryOptions<Output>
) {
  const t = useTranslate();
  const confirm = useConfirm();
  const showToast = useToast();
  const isConnected = useConnectionStatus() === 'connected';
  const hasChanges = form.formState.isDirty || hasOtherChanges;
  const { hasLeft, leaveAfterSave } = useLeaveGuard(hasChanges);

  const showRejection = useEffectEvent(() => void showFieldErrors(form, rejectedFields));
  useEffect(() => showRejection(), []);

  const confirmWarnings = (warnings: string[]) =>
    confirm({
      title: t('form.unlikelyTitle'),
      message: warnings.join('\n\n'),
      confirmLabel: t('form.saveAnyway'),
      cancelLabel: t('form.checkAgain'),
    });

  return useSubmit(form, async (values) => {
    if (hasLeft()) return;
    // An unchanged record is not written, so it keeps its exact values and its updatedAt.
    if (!hasChanges && !rejectedFields) return leaveAfterSave();

    const warnings = listWarnings(values);
    if (warnings.length > 0 && !(await confirmWarnings(warnings))) return;
    save(values);
    showToast(t(isConnected ? 'form.saved' : 'form.savedOnPhone'));
    leaveAfterSave();
  });
}
