import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useTranslate } from '../../i18n/hooks';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Columns } from './Layout';

interface PickerDialogProps extends PropsWithChildren {
  title: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function PickerDialog({ title, onConfirm, onCancel, children }: PickerDialogProps) {
  const t = useTranslate();
  return (
    <Dialog title={title} onDismiss={onCancel}>
      <View className="items-center">{children}</View>
      <Columns>
        <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
        <Button label={t('common.done')} onPress={onConfirm} />
      </Columns>
    </Dialog>
  );
}
