import { collectPages, type Page } from '@cleartide/core';
import type { AxiosRequestConfig } from 'axios';
import { refreshSession, requireSession, signOut } from '../session/sessionService';
import { hasStatus, sendRequest } from './httpClient';

const FILE_TIMEOUT_MS = 120_000;

/** Sends a request as the signed-in staff member. A 401 causes one refresh and one retry. */
async function sendAuthorizedRequest<Reply>(config: AxiosRequestConfig): Promise<Reply> {
  const session = requireSession();
  try {
    return await sendRequest<Reply>(config, session.accessToken);
  } catch (error) {
    if (!hasStatus(error, 401)) throw error;
  }
  const { accessToken } = await refreshSession(session);
  try {
    return await sendRequest<Reply>(config, accessToken);
  } catch (error) {
    if (hasStatus(error, 401)) signOut('expired');
    throw error;
  }
}

export const api = {
  get: <Reply>(url: string, params?: object) => sendAuthorizedRequest<Reply>({ url, params }),
  post: <Reply>(url: string, data?: object) =>
    sendAuthorizedRequest<Reply>({ method: 'POST', url, data }),
  put: <Reply>(url: string, data: object) =>
    sendAuthorizedRequest<Reply>({ method: 'PUT', url, data }),
  delete: (url: string) => sendAuthorizedRequest<unknown>({ method: 'DELETE', url }),
  listAll: <Item>(url: string, params?: object) =>
    collectPages((pageQuery) =>
      sendAuthorizedRequest<Page<Item>>({ url, params: { ...params, ...pageQuery } })
    ),
  downloadFile: (url: string, params?: object) =>
    sendAuthorizedRequest<Blob>({ url, params, responseType: 'blob', timeout: FILE_TIMEOUT_MS }),
  uploadFile(patientId: string, file: File) {
    const data = new FormData();
    data.append('file', file);
    return sendAuthorizedRequest<{ id: string }>({
      method: 'POST',
      url: '/files',
      params: { patientId },
      data,
      timeout: FILE_TIMEOUT_MS,
    });
  },
};
