import { Platform } from 'react-native';
import { createNativeEvent, phone } from './phone';

export { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
export { SchedulableTriggerInputTypes } from 'expo-notifications/build/Notifications.types';

const responseEvent = createNativeEvent();

/** Android 13 reports `denied` before its first prompt, and allows a second prompt. */
export async function getPermissionsAsync() {
  const isAndroid = Platform.OS === 'android';
  if (phone.noticePromptCount === 0)
    return { status: isAndroid ? 'denied' : 'undetermined', canAskAgain: true };
  if (phone.deniedPermissions.has('notifications'))
    return { status: 'denied', canAskAgain: isAndroid && phone.noticePromptCount < 2 };
  return { status: 'granted', canAskAgain: true };
}

export function requestPermissionsAsync() {
  phone.noticePromptCount += 1;
  return getPermissionsAsync();
}

export async function setNotificationChannelAsync(id) {
  phone.noticeChannelIds.add(id);
}

export async function scheduleNotificationAsync(request) {
  const { type, channelId } = request.trigger ?? {};
  if (Platform.OS === 'android' && !phone.noticeChannelIds.has(channelId))
    throw new Error(`No notification channel has channelId=${channelId}`);
  (type ? phone.scheduledNotices : phone.shownNotices).push(request);
}

export async function cancelAllScheduledNotificationsAsync() {
  phone.scheduledNotices = [];
}

export function clearLastNotificationResponse() {
  phone.lastNoticeResponse = null;
}

export const setNotificationHandler = jest.fn();
export const getLastNotificationResponse = () => phone.lastNoticeResponse;
export const addNotificationResponseReceivedListener = responseEvent.addListener;

/** Simulates a tap on a notification that carries `data`, whether or not the app is running. */
export function tapNotice(data) {
  phone.lastNoticeResponse = { notification: { request: { content: { data } } } };
  responseEvent.emit(phone.lastNoticeResponse);
}
