import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useFormatter, useTranslate } from '../i18n/hooks';
import { listReminders } from '../services/reminders';
import { usePatient, useServices } from './contexts';
import { useExchangePlan } from './queries/useCareRecords';
import { useRecords } from './queries/useRecords';
import { useNoticePermission } from './useNoticePermission';

export function useReminderSetting() {
  const { preferences } = useServices();
  const userId = usePatient().user.id;
  const areRemindersOn = useStore(
    preferences,
    ({ remindersByUser }) => remindersByUser[userId] ?? false
  );
  const setRemindersOn = (isOn: boolean) =>
    preferences.setState(({ remindersByUser }) => ({
      remindersByUser: { ...remindersByUser, [userId]: isOn },
    }));
  return [areRemindersOn, setRemindersOn] as const;
}

/** Keeps the phone's scheduled notices equal to the planned exchanges that are not logged yet. */
export function useReminderSchedule(): void {
  const t = useTranslate();
  const { language, formatClockTime } = useFormatter();
  const { notices } = useServices().platform;
  const permission = useNoticePermission();
  const [areRemindersOn] = useReminderSetting();
  const plan = useExchangePlan();
  const { records: sessions } = useRecords('exchanges');
  const { today, offsetMinutes } = usePatient();

  const updateSchedule = useEffectEvent(() => {
    // The phone fires notices by its own clock, so the uncorrected time applies here.
    const reminders = areRemindersOn ? listReminders(plan, sessions, Date.now()) : [];
    return notices.replaceSchedule(
      reminders.map(({ date, clockTime }) => ({
        date,
        title: t('notice.reminderTitle'),
        body: t('notice.reminderBody', { time: formatClockTime(clockTime) }),
        target: { type: 'reminder' },
      }))
    );
  });
  useEffect(
    () => void updateSchedule(),
    [areRemindersOn, permission, plan, sessions, language, today, offsetMinutes]
  );
}
