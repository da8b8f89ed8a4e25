import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslate } from '../../i18n/hooks';
import { useConfirm } from '../ui';

/** Asks before a form with unsaved changes is left. */
export function useLeaveGuard(hasChanges: boolean) {
  const t = useTranslate();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const canLeave =
      isSaved.current ||
      (await confirm({
        title: t('form.leaveTitle'),
        message: t('form.leaveMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('form.keepEditing'),
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return {
    hasSaved: () => isSaved.current,
    leaveAfterSave() {
      isSaved.current = true;
      navigation.goBack();
    },
  };
}
