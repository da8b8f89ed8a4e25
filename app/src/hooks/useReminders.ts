import { MINUTE_MS } from '@cleartide/core';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useFormatter, useTranslate } from '../i18n/hooks';
import type { ScheduledNotice } from '../platform/types';
import { listReminders } from '../services/reminders';
import { usePatient, useServices } from './contexts';
import { useExchangePlan } from './queries/useCareRecords';
import { useRecords } from './queries/useRecords';
import { useDelayedEntries } from './useDelayedEntries';
import { useNoticePermission } from './useNoticePermission';
import { useOnForeground } from './useOnForeground';

const UNSENT_REMINDER_DELAY_MS = 30 * MINUTE_MS;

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

/**
 * Schedules a notice for each planned exchange that is not logged yet, and one for unsent entries,
 * which only an open app can send.
 */
export function useReminderSchedule(): void {
  const t = useTranslate();
  const { language, formatClockTime } = useFormatter();
  const { notices } = useServices().platform;
  const permission = useNoticePermission();
  const [areRemindersOn] = useReminderSetting();
  const plan = useExchangePlan();
  const { records: sessions } = useRecords('exchanges');
  const { today, offsetMinutes } = usePatient();
  const hasUnsentEntries = useDelayedEntries().some(({ rejection }) => !rejection);

  function updateSchedule() {
    // The phone fires notices by its own clock, so the uncorrected time applies here.
    const nowMs = Date.now();
    const schedule: ScheduledNotice[] = (
      areRemindersOn ? listReminders(plan, sessions, nowMs) : []
    ).map(({ date, clockTime }) => ({
      date,
      title: t('notice.reminderTitle'),
      body: t('notice.reminderBody', { time: formatClockTime(clockTime) }),
      target: { type: 'reminder' },
    }));
    if (hasUnsentEntries) {
      schedule.push({
        date: new Date(nowMs + UNSENT_REMINDER_DELAY_MS),
        title: t('notice.reminderTitle'),
        body: t('notice.unsentBody'),
        target: { type: 'unsent' },
      });
    }
    void notices.replaceSchedule(schedule);
  }

  const recentExchangeTimes = sessions
    .slice(0, 2 * plan.length)
    .map(({ startedAt }) => startedAt)
    .join();
  const onScheduleChange = useEffectEvent(updateSchedule);
  useEffect(
    () => onScheduleChange(),
    [
      areRemindersOn,
      permission,
      plan,
      recentExchangeTimes,
      hasUnsentEntries,
      language,
      today,
      offsetMinutes,
    ]
  );
  useOnForeground(updateSchedule);
}
