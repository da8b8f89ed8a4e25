import type { PropsWithChildren } from 'react';
import { useTranslate } from '../../i18n/hooks';
import type { Rejection } from '../../services/outbox/pendingWrite';
import { CircleAlertIcon, TrashIcon } from '../../theme/icons';
import { Button, Callout, useConfirm } from '../ui';

/** Says why the server refused an entry, and offers to discard it. */
export function RejectionCallout({
  rejection,
  onDiscard,
  children,
}: PropsWithChildren<{ rejection: Rejection; onDiscard: () => void }>) {
  const t = useTranslate();
  const confirm = useConfirm();

  async function confirmDiscard() {
    if (
      await confirm({
        title: t('unsent.discardTitle'),
        message: t('unsent.discardMessage'),
        confirmLabel: t('common.discard'),
      })
    )
      onDiscard();
  }

  const message = Object.values(rejection.fields ?? {}).join(' ') || rejection.message;
  return (
    <Callout tone="urgent" icon={CircleAlertIcon} title={t('unsent.needsFixing')} message={message}>
      {children}
      <Button
        variant="destructive"
        icon={TrashIcon}
        label={t('common.discard')}
        onPress={confirmDiscard}
      />
    </Callout>
  );
}
