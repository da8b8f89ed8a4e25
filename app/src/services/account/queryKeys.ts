import type { LabelQuery, RecordKind } from '@cleartide/core';

/** A key starts with the name that the server's `resource:changed` event uses for that resource. */
export const queryKeys = {
  user: ['user'],
  profile: ['profile'],
  records: (kind: RecordKind) => ['records', kind],
  record: (id: string) => ['records', 'byId', id],
  activeAlerts: ['alerts', 'active'],
  alertHistory: ['alerts', 'history'],
  careRecords: ['careRecords'],
  label: (query: LabelQuery) => ['label', query],
  articles: ['articles'],
  messages: ['messages', 'thread'],
  unreadCount: ['messages', 'unreadCount'],
  familyLinks: ['family'],
  photo: (fileId: string) => ['photo', fileId],
};
