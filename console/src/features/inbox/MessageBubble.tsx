import type { ConsultMessage, Role } from '@cleartide/core';
import { formatInstantTime, joinDetails } from '../../lib/format';
import { PhotoThumbnail } from '../photos/PhotoButtons';
import { isUnread } from './useReadReceipts';

const ROLE_LABELS: Record<Role, string> = {
  patient: 'patient',
  family: 'family',
  clinician: 'care team',
};
const STATE_LABELS: Record<ConsultMessage['state'], string> = { sent: 'Sent', read: 'Read' };

export function MessageBubble({ message }: { message: ConsultMessage }) {
  const { id, senderName, senderRole, text, imageFileId, sentAt, state } = message;
  const isFromStaff = senderRole === 'clinician';

  return (
    <article
      data-unread={isUnread(message)}
      className={`flex max-w-[min(85%,560px)] scroll-mt-10 flex-col gap-1 ${isFromStaff ? 'items-end self-end' : 'items-start self-start'}`}
    >
      <div
        className={`max-w-full rounded-bubble px-3.5 py-2.5 ${isFromStaff ? 'rounded-br-md bg-primary font-medium text-page' : 'rounded-bl-md bg-raised'}`}
      >
        {imageFileId && <PhotoThumbnail fileId={imageFileId} title={`Photo from ${senderName}`} />}
        {text && <p className="user-text">{text}</p>}
      </div>
      <p data-message-end={id} className="user-text px-1 text-caption text-muted">
        {joinDetails(
          `${senderName} (${ROLE_LABELS[senderRole]})`,
          formatInstantTime(sentAt),
          isFromStaff && STATE_LABELS[state]
        )}
      </p>
    </article>
  );
}
