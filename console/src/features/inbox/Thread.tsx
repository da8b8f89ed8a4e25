import { CheckCheck, MessageCircle } from 'lucide-react';
import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { dismissThread, useMessages } from '../../queries/messages';
import { useWorklist } from '../../queries/patients';
import { usePatient } from '../patient/PatientRoute';
import { hasReason } from '../worklist/worklistFilters';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { isUnread } from './useReadReceipts';

export function Thread() {
  const { patientId, profile } = usePatient();
  const query = useMessages(patientId);
  const isAwaitingReply = useWorklist().data?.some(
    (patient) => patient.patientId === patientId && hasReason(patient, ['unansweredMessage'])
  );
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
        {profile.closed && (
          <div className="pb-3">
            <Notice tone="warning">This account is closed. A reply reaches nobody.</Notice>
          </div>
        )}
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
