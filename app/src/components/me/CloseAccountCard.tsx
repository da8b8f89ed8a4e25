import { useAccount, useServices } from '../../hooks/contexts';
import { useOutbox } from '../../hooks/useOutbox';
import { useTranslate } from '../../i18n/hooks';
import { isUserEntry } from '../../services/outbox/pendingWrite';
import { TrashIcon } from '../../theme/icons';
import { ActionCard } from './ActionCard';

export function CloseAccountCard({ userRole }: { userRole: 'patient' | 'family' }) {
  const t = useTranslate();
  const { session } = useServices();
  const { api, outbox, socket } = useAccount();
  const hasUnsentEntries = useOutbox((writes) => writes.some(isUserEntry));

  async function closeAccount() {
    // Otherwise the server would close the socket, which reads as being signed out from elsewhere.
    socket.disconnect();
    await api.closeAccount().catch((error: Error) => {
      socket.connect();
      throw error;
    });
    outbox.remove(outbox.listWrites());
    session.signOut();
  }

  const message = [
    t(`data.closeMessage.${userRole}`),
    ...(hasUnsentEntries ? [t('data.closeUnsent')] : []),
  ].join(' ');
  return (
    <ActionCard
      icon={TrashIcon}
      label={t('data.close')}
      confirmTitle={t('data.closeTitle')}
      message={message}
      runAction={closeAccount}
    />
  );
}
