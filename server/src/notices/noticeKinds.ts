import type { NoticeSettings, Role } from '@cleartide/core';
import type { DeliveryMessages } from '../delivery/messages';

export type NoticeKind = Exclude<keyof DeliveryMessages, 'signInCode'>;

type NoticeRules = {
  [Kind in NoticeKind]: {
    /** Each role has its own text in the message catalog. */
    roles: (Role & keyof DeliveryMessages[Kind])[];
    /** The setting with which a recipient can turn the notice off. */
    setting?: keyof NoticeSettings;
    urgent?: true;
  };
};

export const NOTICE_RULES: NoticeRules = {
  urgentAlert: { roles: ['patient', 'family', 'clinician'], setting: 'urgentAlerts', urgent: true },
  unreviewedAlert: { roles: ['clinician'], urgent: true },
  alert: { roles: ['patient', 'family'], setting: 'otherAlerts' },
  unreadMessage: { roles: ['patient', 'family', 'clinician'], setting: 'messages' },
  familyLinked: { roles: ['patient'] },
};
