import type { ConsultMessage, InboxThread, MessageInput } from '@cleartide/core';
import { useQuery } from '@tanstack/react-query';
import { api } from '../api/api';
import { refreshAfterWrite } from './queryClient';
import { usePagedQuery } from './usePagedQuery';

export function useInbox() {
  return useQuery({ queryKey: ['inbox'], queryFn: () => api.listAll<InboxThread>('/inbox') });
}

export function useMessages(patientId: string) {
  return usePagedQuery<ConsultMessage>(['messages', patientId], '/messages', { patientId });
}

function postToThread(url: string, patientId: string, body: object) {
  return refreshAfterWrite(api.post(url, { ...body, patientId }), 'messages', patientId);
}

export async function sendMessage(
  patientId: string,
  message: Pick<MessageInput, 'id' | 'text'>,
  image: File | null
) {
  const upload = image && (await api.uploadFile(patientId, image));
  return postToThread('/messages', patientId, { ...message, imageFileId: upload?.id });
}

/** Marks `messageId` and every earlier message as read by the care team. */
export function markThreadRead(patientId: string, messageId: string) {
  return postToThread('/messages/read', patientId, { messageId });
}

/** Marks `messageId` and every earlier message as needing no reply. */
export function dismissThread(patientId: string, messageId: string) {
  return postToThread('/messages/dismiss', patientId, { messageId });
}
