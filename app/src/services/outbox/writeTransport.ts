import type { Platform } from '../../platform/types';
import type { Outbox } from '../../store/outboxStore';
import type { CacheUpdates } from '../account/cacheUpdates';
import type { Realtime } from '../account/realtime';
import type { Api } from '../api';
import { hasStatus } from '../http/requestError';
import type { PendingWrite } from './pendingWrite';

interface WriteTransportOptions {
  api: Api;
  realtime: Realtime;
  outbox: Outbox;
  cacheUpdates: CacheUpdates;
  createImageForm: Platform['createImageForm'];
}

/**
 * Creates the function that sends one write. It puts the server's reply into the cache before it
 * resolves, so an entry never disappears between leaving the outbox and the next fetch.
 */
export function createWriteTransport({
  api,
  realtime,
  outbox,
  cacheUpdates,
  createImageForm,
}: WriteTransportOptions) {
  async function uploadImage(write: PendingWrite<'labPhoto' | 'message'>): Promise<string | null> {
    const dataUri = write.hasImage && outbox.readImage(write.id);
    if (!dataUri) return null;
    return (await api.uploadImage(write.payload.patientId, await createImageForm(dataUri))).id;
  }

  async function sendRecord({ payload: { kind, operation, record } }: PendingWrite<'record'>) {
    // A lab's photo has its own write, so a record write must leave the stored photo alone.
    const input = { ...record, photoFileId: undefined };
    await cacheUpdates.applyRecord(kind, await api[`${operation}Record`](kind, input));
  }

  async function sendLabPhoto(write: PendingWrite<'labPhoto'>) {
    const photoFileId = await uploadImage(write);
    try {
      const { items } = await api.setLabPhoto(write.payload.labIds, photoFileId);
      for (const lab of items) await cacheUpdates.applyRecord('labs', lab);
    } catch (error) {
      // The user discarded every lab of this photo.
      if (!hasStatus(error, 404)) throw error;
    }
  }

  async function sendMessage(write: PendingWrite<'message'>) {
    const { id, patientId, text } = write.payload;
    const imageFileId = await uploadImage(write);
    await cacheUpdates.applyMessage(
      await realtime.sendMessage({ id, patientId, text, imageFileId })
    );
  }

  return async function sendWrite(write: PendingWrite): Promise<void> {
    switch (write.entity) {
      case 'record':
        return sendRecord(write);
      case 'labPhoto':
        return sendLabPhoto(write);
      case 'message':
        return sendMessage(write);
      case 'acknowledgement':
        return cacheUpdates.applyAlert(
          await api.acknowledgeAlert(write.payload.alertId, write.payload.createdAt)
        );
      case 'careRecordRead':
        await api.markCareRecordRead(write.payload.careRecordId);
        return cacheUpdates.markCareRecordRead(write.payload.careRecordId);
      case 'bookmark':
        await api.setBookmark(write.payload.articleId, write.payload.bookmarked);
        return cacheUpdates.setBookmark(write.payload.articleId, write.payload.bookmarked);
      case 'settings':
        return cacheUpdates.applyUser(await api.updateUser(write.payload));
    }
  };
}
