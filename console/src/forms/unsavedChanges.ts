import { useEffect } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';
import { requestConfirmation } from '../components/Confirmation';

/** The router supports one blocker at a time, so every form reports to this registry. */
const dirtyFormIds = new Set<string>();

export function setFormDirty(formId: string, isDirty: boolean): void {
  if (isDirty) dirtyFormIds.add(formId);
  else dirtyFormIds.delete(formId);
}

export function discardUnsavedChanges(): void {
  dirtyFormIds.clear();
}

/** Resolves to whether leaving may proceed. It asks only when a form has unsaved input. */
export async function confirmLeaving(isDirty = dirtyFormIds.size > 0): Promise<boolean> {
  if (!isDirty) return true;
  return requestConfirmation({
    title: 'Discard what you typed?',
    message: 'It has not been saved or sent.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

function preventUnloadWhenDirty(event: BeforeUnloadEvent): void {
  if (dirtyFormIds.size > 0) event.preventDefault();
}

/** Asks before a navigation or a reload discards unsaved input. */
export function useUnsavedChangesGuard(): void {
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) =>
      dirtyFormIds.size > 0 && currentLocation.pathname !== nextLocation.pathname
  );
  useBeforeUnload(preventUnloadWhenDirty);

  useEffect(() => {
    if (blocker.state !== 'blocked') return;
    let isCurrent = true;
    void confirmLeaving().then((isConfirmed) => {
      if (!isCurrent) return;
      if (isConfirmed) blocker.proceed();
      else blocker.reset();
    });
    return () => {
      isCurrent = false;
    };
  }, [blocker]);
}
