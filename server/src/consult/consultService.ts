import type { ConsultMessage, MessageInput } from '@cleartide/core';
import type { Actor } from '../access/policy';
import { requireOwnFile } from '../files/fileService';
import { ApiError, requireFound } from '../http/errors';
import { queueUnreadMessageCheck } from '../notices/noticeQueue';
import type { PatientTransaction } from '../patients/patientTransaction';
import { insertMessage, markAnswered, selectMessage } from './messageQueries';
import { advanceThreadPosition, markMessagesRead } from './readStateQueries';

/** Stores a message once. A repeat by its sender returns the stored message. */
export async function sendMessage(
  transaction: PatientTransaction,
  sender: Actor,
  input: MessageInput
): Promise<ConsultMessage> {
  const { database, patient, emit } = transaction;
  await requireOwnFile(transaction, input.imageFileId, 'imageFileId');

  const message = await insertMessage(database, patient.id, sender, input);
  if (!message) {
    const stored = await selectMessage(database, patient.id, input.id);
    if (stored?.senderId !== sender.userId) throw new ApiError('not_found');
    return stored;
  }

  if (sender.role === 'clinician') await markAnswered(database, patient.id, message.sentAt);
  await queueUnreadMessageCheck(database, message);
  emit('message:new', message);
  return message;
}

/** Records that `reader` has seen the thread up to a message. A relative's reading marks nothing "read". */
export async function readThread(
  { database, patient, emit }: PatientTransaction,
  reader: Actor,
  messageId: string
) {
  const { sentAt } = requireFound(await selectMessage(database, patient.id, messageId));
  await advanceThreadPosition(database, patient.id, reader.userId, sentAt);
  if (reader.role === 'family') return;

  const ids = await markMessagesRead(database, patient.id, sentAt, reader.role === 'patient');
  if (ids.length > 0) emit('message:state', { channelId: patient.id, ids, state: 'read' });
}

/** Takes a thread off the worklist without a reply, as after a "thank you". */
export async function dismissThread(
  { database, patient, announceChange }: PatientTransaction,
  messageId: string
) {
  const { sentAt } = requireFound(await selectMessage(database, patient.id, messageId));
  await markAnswered(database, patient.id, sentAt);
  announceChange('messages');
}
