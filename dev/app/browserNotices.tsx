import type { Notice, NoticeDisplay, NoticeTarget } from '@cleartide/app/src/platform/types';
import { create } from 'zustand';
import { browserSettings } from './browserSettings';

const DISPLAY_DURATION_MS = 8000;
/** A longer delay overflows `setTimeout` and fires at once. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

type ShownNotice = Omit<Notice, 'target'> & { target?: NoticeTarget };

const useShownNotice = create<{ notice?: ShownNotice }>(() => ({}));
const openListeners = new Set<(target: NoticeTarget) => void>();
let hideTimer: number | undefined;
let scheduleTimers: number[] = [];

export function showBrowserNotice(notice: ShownNotice | undefined): void {
  useShownNotice.setState({ notice });
  window.clearTimeout(hideTimer);
  if (notice)
    hideTimer = window.setTimeout(() => showBrowserNotice(undefined), DISPLAY_DURATION_MS);
}

const permission = browserSettings.deniedPermissions?.includes('notifications')
  ? 'denied'
  : 'granted';

/** Stands in for the phone's notifications, with a strip above the app. */
export const browserNotices: NoticeDisplay = {
  getPermission: async () => permission,
  requestPermission: async () => permission,
  async show(notice) {
    if (permission === 'granted') showBrowserNotice(notice);
  },
  async replaceSchedule(notices) {
    scheduleTimers.forEach((timer) => window.clearTimeout(timer));
    scheduleTimers = notices.map((notice) =>
      window.setTimeout(
        () => browserNotices.show(notice),
        Math.min(notice.date.getTime() - Date.now(), MAX_TIMER_DELAY_MS)
      )
    );
  },
  onOpen(listener) {
    openListeners.add(listener);
    return () => openListeners.delete(listener);
  },
};

export function NoticeStrip() {
  const { notice } = useShownNotice();
  if (!notice) return null;
  const { title, body, target } = notice;

  function openNotice() {
    showBrowserNotice(undefined);
    if (target) openListeners.forEach((listener) => listener(target));
  }

  return (
    <button
      type="button"
      onClick={openNotice}
      style={{
        padding: '10px 20px',
        background: 'white',
        color: 'black',
        font: '15px system-ui',
        textAlign: 'left',
      }}
    >
      <strong>{title}</strong>
      <br />
      {body}
    </button>
  );
}
