import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useCurrentUser, useSessionStore } from '../session/sessionStore';

/** In memory only, so that no clinical text is written to a shared computer's disk. */
const drafts = new Map<string, FieldValues>();

/** Keeps a form's input through an involuntary sign-out, and restores it for the same user only. */
export function useDraftRecovery<Input extends FieldValues, Output>(
  { getValues, reset, formState: { isDirty } }: UseFormReturn<Input, unknown, Output>,
  draftKey: string | undefined
): void {
  const userId = useCurrentUser()?.id;
  const key = draftKey && userId && `${userId}/${draftKey}`;

  useEffect(() => {
    if (!key || !drafts.has(key)) return;
    reset(drafts.get(key) as Input, { keepDefaultValues: true });
    drafts.delete(key);
  }, [key, reset]);

  useEffect(() => {
    if (!key || !isDirty) return;
    return useSessionStore.subscribe(({ session, signOutReason }) => {
      if (!session && signOutReason !== 'requested') drafts.set(key, getValues());
    });
  }, [key, isDirty, getValues]);
}
