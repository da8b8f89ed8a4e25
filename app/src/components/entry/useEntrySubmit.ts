import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { useTranslate } from '../../i18n/hooks';
import { showFieldErrors, useConfirmWarnings, useLeaveGuard, useSubmit } from '../form';
import { useTapShield, useToast } from '../ui';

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
  const confirmWarnings = useConfirmWarnings();
  const showToast = useToast();
  const blockTaps = useTapShield();
  const isConnected = useConnectionStatus() === 'connected';
  const hasChanges = form.formState.isDirty || hasOtherChanges;
  const { hasSaved, leaveAfterSave } = useLeaveGuard(hasChanges);

  const showRejection = useEffectEvent(() => void showFieldErrors(form, rejectedFields));
  useEffect(() => showRejection(), []);

  return useSubmit(form, async (values) => {
    if (hasSaved()) return;
    // An unchanged record is not written, so it keeps its exact values and its updatedAt.
    if (!hasChanges && !rejectedFields) return leaveAfterSave();

    if (!(await confirmWarnings(listWarnings(values)))) return;
    save(values);
    blockTaps();
    showToast(t(isConnected ? 'form.saved' : 'form.savedOnPhone'));
    leaveAfterSave();
  });
}
