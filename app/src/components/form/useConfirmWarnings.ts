import { useTranslate } from '../../i18n/hooks';
import { useConfirm } from '../ui';

/** Returns a function that asks once about unlikely values, and resolves with whether to save. */
export function useConfirmWarnings() {
  const t = useTranslate();
  const confirm = useConfirm();
  return async (warnings: string[]) =>
    warnings.length === 0 ||
    confirm({
      title: t('form.unlikelyTitle'),
      message: warnings.join('\n\n'),
      confirmLabel: t('form.saveAnyway'),
      cancelLabel: t('form.checkAgain'),
    });
}
