import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';
import type { LocalStore, Notice, NoticeDisplay, NoticeTarget } from '../types';

const ANDROID_CHANNEL_ID = 'cleartide';
const PERMISSION_REQUESTED_KEY = 'noticePermissionRequested';

const noticeTargetSchema: z.ZodType<NoticeTarget> = z.discriminatedUnion('type', [
  z.object({ type: z.literal('alert'), alertId: z.string() }),
  z.object({ type: z.enum(['reminder', 'unsent']) }),
]);

/** Android shows its permission prompt only once a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Cleartide',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** On iOS a calendar trigger keeps its clock time even when the phone changes time zone. */
function createTrigger(date: Date): Notifications.NotificationTriggerInput {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (Platform.OS === 'android') return { type: DATE, date, channelId: ANDROID_CHANNEL_ID };
  return {
    type: CALENDAR,
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: date.getHours(),
    minute: date.getMinutes(),
  };
}

async function scheduleNotice(
  { title, body, target }: Notice,
  trigger: Notifications.NotificationTriggerInput
) {
  await Notifications.scheduleNotificationAsync({
    content: { title, body, data: target, sound: true },
    trigger,
  });
}

export function createNoticeDisplay(deviceStore: LocalStore): NoticeDisplay {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  let lastReplacement = Promise.resolve();

  return {
    async getPermission() {
      const { status, canAskAgain } = await Notifications.getPermissionsAsync();
      const isPromptDue = canAskAgain && !deviceStore.getString(PERMISSION_REQUESTED_KEY);
      // Android 13 and later report `denied` before the user has been asked.
      return status === 'denied' && isPromptDue ? 'undetermined' : status;
    },

    async requestPermission() {
      await createAndroidChannel();
      const { status } = await Notifications.requestPermissionsAsync();
      deviceStore.set(PERMISSION_REQUESTED_KEY, 'true');
      return status;
    },

    async show(notice) {
      await createAndroidChannel();
      await scheduleNotice(
        notice,
        Platform.OS === 'android' ? { channelId: ANDROID_CHANNEL_ID } : null
      );
    },

    replaceSchedule(notices) {
      async function replaceNotices() {
        await createAndroidChannel();
        await Notifications.cancelAllScheduledNotificationsAsync();
        for (const notice of notices) await scheduleNotice(notice, createTrigger(notice.date));
      }
      // Two replacements that interleaved would leave notices of both schedules.
      lastReplacement = lastReplacement.then(replaceNotices, replaceNotices);
      return lastReplacement;
    },

    onOpen(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null) {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        // A push vendor's own notifications arrive here too, with other data.
        const target = noticeTargetSchema.safeParse(response.notification.request.content.data);
        if (target.success) listener(target.data);
      }
      // The tap that launched the app happened before any listener existed.
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
