import { createTranslatorFactory } from '@cleartide/core';

// E-mail and SMS are not private, so these texts hold no name, metric or health value.
const en = {
  signInCode: {
    subject: 'Your Cleartide sign-in code',
    text: 'Your Cleartide code is {{code}}. It works once, for ten minutes. If you did not ask for it, ignore this message.',
  },
  urgentAlert: {
    subject: 'Urgent alert in Cleartide',
    patient:
      'You have an urgent alert in Cleartide. Call your clinic now on {{clinicPhone}}. If you feel very unwell, call emergency services.',
    family:
      'Your relative has an urgent alert in Cleartide. Check on them now and call their clinic on {{clinicPhone}}, or emergency services if they are very unwell.',
    clinician: 'A patient has an urgent alert. Open the Cleartide console now.',
  },
  unreviewedAlert: {
    subject: 'Urgent alert still not reviewed',
    clinician:
      'Nobody has reviewed an urgent alert after 15 minutes. Open the Cleartide console now.',
  },
  alert: {
    subject: 'New alert in Cleartide',
    patient: 'You have a new alert. Open Cleartide to see it.',
    family: 'Your relative has a new alert. Open Cleartide to see it.',
  },
  familyLinked: {
    subject: 'A family member has linked to you in Cleartide',
    patient:
      'Someone has used your Cleartide invite and can now see your records. If you did not expect this, remove them under Me, Family.',
  },
  unreadMessage: {
    subject: 'Unread message in Cleartide',
    patient: 'Your care team has sent you a message. Open Cleartide to read it.',
    family: "Your relative's care team has sent a message. Open Cleartide to read it.",
    clinician: 'A message from a patient or their family is unread. Open the Cleartide console.',
  },
};

const es: typeof en = {
  signInCode: {
    subject: 'Su código de acceso a Cleartide',
    text: 'Su código de Cleartide es {{code}}. Sirve una sola vez, durante diez minutos. Si no lo ha pedido, ignore este mensaje.',
  },
  urgentAlert: {
    subject: 'Alerta urgente en Cleartide',
    patient:
      'Tiene una alerta urgente en Cleartide. Llame ahora a su clínica al {{clinicPhone}}. Si se encuentra muy mal, llame a emergencias.',
    family:
      'Su familiar tiene una alerta urgente en Cleartide. Compruebe ahora cómo está y llame a su clínica al {{clinicPhone}}, o a emergencias si se encuentra muy mal.',
    clinician: 'Un paciente tiene una alerta urgente. Abra ahora la consola de Cleartide.',
  },
  unreviewedAlert: {
    subject: 'Alerta urgente aún sin revisar',
    clinician:
      'Nadie ha revisado una alerta urgente tras 15 minutos. Abra ahora la consola de Cleartide.',
  },
  alert: {
    subject: 'Nueva alerta en Cleartide',
    patient: 'Tiene una alerta nueva. Abra Cleartide para verla.',
    family: 'Su familiar tiene una alerta nueva. Abra Cleartide para verla.',
  },
  familyLinked: {
    subject: 'Un familiar se ha vinculado a usted en Cleartide',
    patient:
      'Alguien ha usado su invitación de Cleartide y ya puede ver sus registros. Si no lo esperaba, retírele el acceso en Yo, Familia.',
  },
  unreadMessage: {
    subject: 'Mensaje sin leer en Cleartide',
    patient: 'Su equipo médico le ha enviado un mensaje. Abra Cleartide para leerlo.',
    family: 'El equipo médico de su familiar ha enviado un mensaje. Abra Cleartide para leerlo.',
    clinician: 'Hay un mensaje sin leer de un paciente o su familia. Abra la consola de Cleartide.',
  },
};

const zh: typeof en = {
  signInCode: {
    subject: '您的 Cleartide 登录验证码',
    text: '您的 Cleartide 验证码是 {{code}}，十分钟内有效，只能使用一次。如非本人操作，请忽略此消息。',
  },
  urgentAlert: {
    subject: 'Cleartide 紧急警报',
    patient:
      '您在 Cleartide 有一条紧急警报。请立即致电诊所：{{clinicPhone}}。如感到严重不适，请拨打急救电话。',
    family:
      '您的家人在 Cleartide 有一条紧急警报。请立即了解其状况并致电诊所：{{clinicPhone}}。如情况严重，请拨打急救电话。',
    clinician: '一位患者有紧急警报。请立即打开 Cleartide 控制台。',
  },
  unreviewedAlert: {
    subject: '紧急警报仍未查看',
    clinician: '一条紧急警报已过 15 分钟仍无人查看。请立即打开 Cleartide 控制台。',
  },
  alert: {
    subject: 'Cleartide 新警报',
    patient: '您有一条新警报。请打开 Cleartide 查看。',
    family: '您的家人有一条新警报。请打开 Cleartide 查看。',
  },
  familyLinked: {
    subject: '有家属在 Cleartide 与您建立了关联',
    patient:
      '有人使用了您的 Cleartide 邀请码，现在可以查看您的记录。如果这不是您的本意，请在“我的 > 家属”中移除。',
  },
  unreadMessage: {
    subject: 'Cleartide 未读消息',
    patient: '医护团队给您发来了消息。请打开 Cleartide 阅读。',
    family: '您家人的医护团队发来了消息。请打开 Cleartide 阅读。',
    clinician: '有一条来自患者或家属的消息未读。请打开 Cleartide 控制台。',
  },
};

export type DeliveryMessages = typeof en;

export const deliveryCatalogs = { en, es, zh };

export const getDeliveryTranslator = createTranslatorFactory(deliveryCatalogs);
