import { useCallback, useState, type PropsWithChildren } from 'react';
import { createRequiredContext } from '../../hooks/createRequiredContext';
import { useTranslate } from '../../i18n/hooks';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

const [ConfirmContext, useConfirm] =
  createRequiredContext<(question: Confirmation) => Promise<boolean>>('ConfirmContext');
export { useConfirm };

/** Provides `useConfirm`, which asks in a dialog and resolves with the answer. */
export function ConfirmProvider({ children }: PropsWithChildren) {
  const t = useTranslate();
  const [confirmation, setConfirmation] = useState<
    Confirmation & { resolve: (isConfirmed: boolean) => void }
  >();

  const requestConfirmation = useCallback(
    (newConfirmation: Confirmation) =>
      new Promise<boolean>((resolve) => setConfirmation({ ...newConfirmation, resolve })),
    []
  );

  function resolveConfirmation(isConfirmed: boolean) {
    setConfirmation(undefined);
    confirmation?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {confirmation && (
        <Dialog title={confirmation.title} onDismiss={() => resolveConfirmation(false)}>
          <Text className="mb-2">{confirmation.message}</Text>
          <Button
            variant="destructive"
            label={confirmation.confirmLabel}
            onPress={() => resolveConfirmation(true)}
          />
          {/* The safe answer is last, where the second tap of a double tap on Save lands. */}
          <Button
            label={confirmation.cancelLabel ?? t('common.cancel')}
            onPress={() => resolveConfirmation(false)}
          />
        </Dialog>
      )}
    </ConfirmContext>
  );
}
