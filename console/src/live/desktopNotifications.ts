export function getNotificationPermission(): NotificationPermission {
  return 'Notification' in window ? Notification.permission : 'denied';
}

/**
 * Notifies a user who is working in another window. `body` can appear on a lock screen, so it must
 * hold no name or health value. Notifications with the same `tag` replace each other across tabs.
 */
export function showDesktopNotification(tag: string, body: string): void {
  if (getNotificationPermission() !== 'granted' || document.hasFocus()) return;
  try {
    new Notification('Cleartide', { tag, body, requireInteraction: true }).onclick = () =>
      window.focus();
  } catch {
    // Mobile browsers forbid this constructor. The page shows the same information.
  }
}
