import { useEffect } from 'react';
import { create } from 'zustand';
import { Button } from './Button';
import { Dialog, DialogActions } from './Dialog';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type PendingConfirmation = Confirmation & { resolve: (isConfirmed: boolean) => void };

const useConfirmationStore = create<{ pending: PendingConfirmation | null }>(() => ({
  pending: null,
}));

function settleConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().pending?.resolve(isConfirmed);
  useConfirmationStore.setState({ pending: null });
}

const cancelConfirmation = () => settleConfirmation(false);

/** Asks the user and resolves to the answer. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  cancelConfirmation();
  return new Promise((resolve) =>
    useConfirmationStore.setState({ pending: { ...confirmation, resolve } })
  );
}

/** Renders the pending confirmation. Unmounting, as on sign-out, cancels it. */
export function ConfirmationHost() {
  const { pending } = useConfirmationStore();
  useEffect(() => cancelConfirmation, []);

  if (!pending) return null;
  return (
    <Dialog title={pending.title} onClose={cancelConfirmation}>
      <p className="text-muted">{pending.message}</p>
      <DialogActions>
        <Button onClick={cancelConfirmation}>{pending.cancelLabel ?? 'Cancel'}</Button>
        <Button
          variant={pending.isDestructive ? 'danger' : 'primary'}
          onClick={() => settleConfirmation(true)}
        >
          {pending.confirmLabel}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
