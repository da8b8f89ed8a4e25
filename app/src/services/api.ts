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
export function createApi(send: SendRequest) {
  const get = <Reply>(url: string, params?: object) => send<Reply>({ url, params });
  const post = <Reply>(url: string, data?: object) => send<Reply>({ method: 'POST', url, data });
  const download = (url: string, params?: object) =>
    send<ArrayBuffer>({ url, params, responseType: 'arraybuffer', timeout: TRANSFER_TIMEOUT_MS });

  return {
    getUser: () => get<User>('/me'),
    updateUser: (data: UserPatch) => send<User>({ method: 'PATCH', url: '/me', data }),
    closeAccount: () => send({ method: 'DELETE', url: '/me' }),
    signOut: (timeout: number) => send({ method: 'POST', url: '/auth/sign-out', timeout }),
    signOutOtherDevices: () => post('/auth/sign-out-others'),

    getProfile: () => get<PatientProfile>('/profile'),
    createProfile: (input: ProfileInput) => post<PatientProfile>('/profile', input),
    updateProfile: (data: ProfilePatch) =>
      send<PatientProfile>({ method: 'PATCH', url: '/profile', data }),

    listRecords: <Kind extends RecordKind>(kind: Kind, query: Partial<RecordQuery>) =>
      get<Page<RecordByKind[Kind]>>(`/${kind}`, query),
    getRecord: <Kind extends RecordKind>(kind: Kind, id: string) =>
      get<RecordByKind[Kind]>(`/${kind}/${encodeURIComponent(id)}`),
    createRecord: (kind: RecordKind, record: RecordVersion) =>
      post<PatientRecord>(`/${kind}`, record),
    updateRecord: (kind: RecordKind, data: RecordVersion) =>
      send<PatientRecord>({ method: 'PUT', url: `/${kind}/${data.id}`, data }),
    deleteRecord: (kind: RecordKind, { id, updatedAt }: RecordVersion) =>
      send<PatientRecord>({ method: 'DELETE', url: `/${kind}/${id}`, params: { updatedAt } }),
    setLabPhoto: (labIds: string[], photoFileId: string | null) =>
      post<Page<LabResult>>('/lab-photos', { labIds, photoFileId }),

    uploadImage: (patientId: string, data: FormData) =>
      send<{ id: string }>({
        method: 'POST',
        url: '/files',
        params: { patientId },
        data,
        timeout: TRANSFER_TIMEOUT_MS,
      }),
    downloadImage: (fileId: string) =>
      send<Blob>({ url: `/files/${fileId}`, responseType: 'blob', timeout: TRANSFER_TIMEOUT_MS }),
    downloadReport: (format: ReportFormat, range: DayRange) =>
      download(`/reports/${format}`, range),
    downloadExport: () => download('/me/export'),

    listAlerts: (query: Partial<PageQuery> & { active?: boolean }) =>
      get<Page<Alert>>('/alerts', query),
    acknowledgeAlert: (id: string, createdAt: string) =>
      send<Alert>({ method: 'POST', url: `/alerts/${id}/ack`, params: { createdAt } }),

    listCareRecords: (query: PageQuery) => get<Page<CareRecord>>('/care-records', query),
    markCareRecordRead: (id: string) => post(`/care-records/${id}/read`),
    getLabel: (query: LabelQuery) => get<DrugLabel>('/labels', query),

    listArticles: (query: PageQuery) => get<Page<Article>>('/articles', query),
    setBookmark: (id: string, bookmarked: boolean) =>
      send({ method: 'PUT', url: `/articles/${id}/bookmark`, data: { bookmarked } }),

    listMessages: (query: Partial<PageQuery>) => get<Page<ConsultMessage>>('/messages', query),
    getUnreadCount: () => get<{ count: number }>('/messages/unread'),
    markMessagesRead: (messageId: string) => post('/messages/read', { messageId }),

    listFamilyLinks: (query: PageQuery) => get<Page<FamilyLink>>('/family/links', query),
    createInvite: () => post<FamilyLink>('/family/invite'),
    linkToPatient: (input: FamilyLinkInput) => post<FamilyLink>('/family/link', input),
    endFamilyLink: (id: string) => send({ method: 'DELETE', url: `/family/links/${id}` }),
  };
}
