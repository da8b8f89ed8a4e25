import { useMutation } from '@tanstack/react-query';
import { useAccount, useServices } from '../../hooks/contexts';
import { useTranslate } from '../../i18n/hooks';
import { listUnsentEntries } from '../../services/outbox/pendingWrite';
import { LogOutIcon } from '../../theme/icons';
import { Button, useConfirm, type ButtonProps } from '../ui';

/** Signing out must work offline too, so its request has a short timeout. */
const SIGN_OUT_TIMEOUT_MS = 3000;

export function SignOutButton({ variant }: Pick<ButtonProps, 'variant'>) {
  const t = useTranslate();
  const confirm = useConfirm();
  const { session } = useServices();
  const { api, outbox, socket } = useAccount();
  const signOut = useMutation({
    mutationFn() {
      // Otherwise the server would close the socket, which reads as being signed out from elsewhere.
      socket.disconnect();
      return api.signOut(SIGN_OUT_TIMEOUT_MS);
    },
    onSettled: session.signOut,
  });

  async function confirmSignOut() {
    const count = listUnsentEntries(outbox.listWrites()).length;
    const message = count > 0 ? t('me.signOutUnsent', { count }) : t('me.signOutMessage');
    if (await confirm({ title: t('me.signOutTitle'), message, confirmLabel: t('me.signOut') }))
      signOut.mutate();
  }

  return (
    <Button
      variant={variant}
      icon={LogOutIcon}
      label={t('me.signOut')}
      isBusy={signOut.isPending}
      onPress={confirmSignOut}
    />
  );
}
