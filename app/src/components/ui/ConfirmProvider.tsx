import { useCallback, useState, type PropsWithChildren } from 'react';
import { createRequiredContext } from '../../hooks/createRequiredContext';
import { useTranslate } from '../../i18n/hooks';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

const [ConfirmContext, useConfirm] =
  createRequiredContext<(question: Question) => Promise<boolean>>('ConfirmContext');
export { useConfirm };

/** Provides `useConfirm`, which asks a question in a dialog and resolves with the answer. */
export function ConfirmProvider({ children }: PropsWithChildren) {
  const t = useTranslate();
  const [question, setQuestion] = useState<
    Question & { resolve: (isConfirmed: boolean) => void }
  >();

  const askQuestion = useCallback(
    (newQuestion: Question) =>
      new Promise<boolean>((resolve) => setQuestion({ ...newQuestion, resolve })),
    []
  );

  function answerQuestion(isConfirmed: boolean) {
    setQuestion(undefined);
    question?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={askQuestion}>
      {children}
      {question && (
        <Dialog title={question.title} onDismiss={() => answerQuestion(false)}>
          <Text className="mb-2">{question.message}</Text>
          <Button
            variant="destructive"
            label={question.confirmLabel}
            onPress={() => answerQuestion(true)}
          />
          {/* The safe answer is last, where the second tap of a double tap on Save lands. */}
          <Button
            label={question.cancelLabel ?? t('common.cancel')}
            onPress={() => answerQuestion(false)}
          />
        </Dialog>
      )}
    </ConfirmContext>
  );
}
