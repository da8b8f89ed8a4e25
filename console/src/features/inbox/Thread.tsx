import { CheckCheck, MessageCircle } from 'lucide-react';
import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { dismissThread, useMessages } from '../../queries/messages';
import { usePatient } from '../patient/PatientRoute';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { useIsAwaitingReply } from './useIsAwaitingReply';
import { isUnread } from './useReadReceipts';

export function Thread() {
  const { patientId } = usePatient();
  const query = useMessages(patientId);
  const isAwaitingReply = useIsAwaitingReply(patientId);
  // A message that nobody has seen yet is never dismissed.
  const newestReadMessage = query.data?.find(
    (message) => message.senderRole !== 'clinician' && !isUnread(message)
  );

  return (
    <>
      <div className="relative flex min-h-0 flex-1 flex-col">
        <QueryView
          query={query}
          subject="the messages"
          empty={
            <EmptyState icon={MessageCircle} title="No messages yet">
              Write below. The patient and their linked family share this thread.
            </EmptyState>
          }
        >
          {(messages) => <MessageList messages={messages} query={query} />}
        </QueryView>
      </div>
      <div className="border-t p-4">
        <Composer>
          {isAwaitingReply && newestReadMessage && (
            <ActionButton
              icon={CheckCheck}
              action={() => dismissThread(patientId, newestReadMessage.id)}
              successMessage="Marked as needing no reply."
            >
              No reply needed
            </ActionButton>
          )}
        </Composer>
      </div>
    </>
  );
}
