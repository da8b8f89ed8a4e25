import type {
  Alert,
  Article,
  CareRecord,
  ConsultMessage,
  DayRange,
  DrugLabel,
  FamilyLink,
  FamilyLinkInput,
  LabelQuery,
  LabResult,
  Page,
  PageQuery,
  PatientProfile,
  PatientRecord,
  ProfileInput,
  ProfilePatch,
  RecordByKind,
  RecordKind,
  RecordQuery,
  ReportFormat,
  User,
  UserPatch,
} from '@cleartide/core';
import { TRANSFER_TIMEOUT_MS, type SendRequest } from './http/httpClient';

export type Api = ReturnType<typeof createApi>;

type RecordVersion = Pick<PatientRecord, 'id' | 'updatedAt'>;

/** The routes of a signed-in account. The server applies them to the caller's own or linked patient. */
export function createApi(sendRequest: SendRequest) {
  const getJson = <Reply>(url: string, params?: object) => sendRequest<Reply>({ url, params });
  const postJson = <Reply>(url: string, data?: object) =>
    sendRequest<Reply>({ method: 'POST', url, data });
  const downloadFile = (url: string, params?: object) =>
    sendRequest<ArrayBuffer>({
      url,
      params,
      responseType: 'arraybuffer',
      timeout: TRANSFER_TIMEOUT_MS,
    });

  return {
    getUser: () => getJson<User>('/me'),
    updateUser: (data: UserPatch) => sendRequest<User>({ method: 'PATCH', url: '/me', data }),
    closeAccount: () => sendRequest({ method: 'DELETE', url: '/me' }),
    signOut: (timeout: number) => sendRequest({ method: 'POST', url: '/auth/sign-out', timeout }),
    signOutOtherDevices: () => postJson('/auth/sign-out-others'),

    getProfile: () => getJson<PatientProfile>('/profile'),
    createProfile: (input: ProfileInput) => postJson<PatientProfile>('/profile', input),
    updateProfile: (data: ProfilePatch) =>
      sendRequest<PatientProfile>({ method: 'PATCH', url: '/profile', data }),

    listRecords: <Kind extends RecordKind>(kind: Kind, query: Partial<RecordQuery>) =>
      getJson<Page<RecordByKind[Kind]>>(`/${kind}`, query),
    getRecord: <Kind extends RecordKind>(kind: Kind, id: string) =>
      getJson<RecordByKind[Kind]>(`/${kind}/${encodeURIComponent(id)}`),
    createRecord: (kind: RecordKind, record: RecordVersion) =>
      postJson<PatientRecord>(`/${kind}`, record),
    updateRecord: (kind: RecordKind, data: RecordVersion) =>
      sendRequest<PatientRecord>({ method: 'PUT', url: `/${kind}/${data.id}`, data }),
    deleteRecord: (kind: RecordKind, { id, updatedAt }: RecordVersion) =>
      sendRequest<PatientRecord>({
        method: 'DELETE',
        url: `/${kind}/${id}`,
        params: { updatedAt },
      }),
    setLabPhoto: (labIds: string[], photoFileId: string | null) =>
      postJson<Page<LabResult>>('/lab-photos', { labIds, photoFileId }),

    uploadImage: (patientId: string, data: FormData) =>
      sendRequest<{ id: string }>({
        method: 'POST',
        url: '/files',
        params: { patientId },
        data,
        timeout: TRANSFER_TIMEOUT_MS,
      }),
    downloadImage: (fileId: string) =>
      sendRequest<Blob>({
        url: `/files/${fileId}`,
        responseType: 'blob',
        timeout: TRANSFER_TIMEOUT_MS,
      }),
    downloadReport: (format: ReportFormat, range: DayRange) =>
      downloadFile(`/reports/${format}`, range),
    downloadExport: () => downloadFile('/me/export'),

    listAlerts: (query: Partial<PageQuery> & { active?: boolean }) =>
      getJson<Page<Alert>>('/alerts', query),
    acknowledgeAlert: (id: string, createdAt: string) =>
      sendRequest<Alert>({ method: 'POST', url: `/alerts/${id}/ack`, params: { createdAt } }),

    listCareRecords: (query: PageQuery) => getJson<Page<CareRecord>>('/care-records', query),
    markCareRecordRead: (id: string) => postJson(`/care-records/${id}/read`),
    getLabel: (query: LabelQuery) => getJson<DrugLabel>('/labels', query),

    listArticles: (query: PageQuery) => getJson<Page<Article>>('/articles', query),
    setBookmark: (id: string, bookmarked: boolean) =>
      sendRequest({ method: 'PUT', url: `/articles/${id}/bookmark`, data: { bookmarked } }),

    listMessages: (query: Partial<PageQuery>) => getJson<Page<ConsultMessage>>('/messages', query),
    getUnreadCount: () => getJson<{ count: number }>('/messages/unread'),
    markMessagesRead: (messageId: string) => postJson('/messages/read', { messageId }),

    listFamilyLinks: (query: PageQuery) => getJson<Page<FamilyLink>>('/family/links', query),
    createInvite: () => postJson<FamilyLink>('/family/invite'),
    linkToPatient: (input: FamilyLinkInput) => postJson<FamilyLink>('/family/link', input),
    endFamilyLink: (id: string) => sendRequest({ method: 'DELETE', url: `/family/links/${id}` }),
  };
}
