import type { ConsultMessage } from '@cleartide/core';
import { useEffect, useRef, useSyncExternalStore, type RefObject } from 'react';
import { markThreadRead } from '../../queries/messages';

/** Messages that scroll into view within this time of each other share one request. */
const RECEIPT_DELAY_MS = 600;
const RETRY_DELAY_MS = 5000;

export function isUnread({ senderRole, state }: ConsultMessage): boolean {
  return senderRole !== 'clinician' && state !== 'read';
}

function subscribeToVisibility(onChange: () => void) {
  document.addEventListener('visibilitychange', onChange);
  return () => document.removeEventListener('visibilitychange', onChange);
}

/**
 * Marks unread messages as read once the end of each is on screen in a visible tab. `listRef` holds
 * one `data-message-end` element for each message. The server marks everything up to the named
 * message, so only an unbroken run of seen messages, from the oldest unread one, is reported.
 */
export function useReadReceipts(
  patientId: string,
  messages: ConsultMessage[],
  listRef: RefObject<HTMLElement | null>,
  isEnabled: boolean
): void {
  const seenIdsRef = useRef(new Set<string | null>());
  const isTabVisible = useSyncExternalStore(
    subscribeToVisibility,
    () => document.visibilityState === 'visible'
  );

  useEffect(() => {
    const unreadIds = messages
      .filter(isUnread)
      .map(({ id }) => id)
      .reverse();
    if (!isEnabled || !isTabVisible || unreadIds.length === 0) return;
    const seenIds = seenIdsRef.current;
    let timeoutId: number | undefined;
    let isActive = true;

    function scheduleReceipt(delayMs: number) {
      clearTimeout(timeoutId);
      if (isActive) timeoutId = window.setTimeout(sendReceipt, delayMs);
    }

    function sendReceipt() {
      const unseenIndex = unreadIds.findIndex((id) => !seenIds.has(id));
      const lastSeenId = unseenIndex === -1 ? unreadIds.at(-1) : unreadIds[unseenIndex - 1];
      if (lastSeenId)
        markThreadRead(patientId, lastSeenId).catch(() => scheduleReceipt(RETRY_DELAY_MS));
    }

    const observer = new IntersectionObserver((entries) => {
      for (const { isIntersecting, target } of entries) {
        if (isIntersecting) seenIds.add(target.getAttribute('data-message-end'));
      }
      scheduleReceipt(RECEIPT_DELAY_MS);
    });
    listRef.current
      ?.querySelectorAll('[data-message-end]')
      .forEach((element) => observer.observe(element));

    return () => {
      isActive = false;
      clearTimeout(timeoutId);
      observer.disconnect();
    };
  }, [patientId, messages, listRef, isEnabled, isTabVisible]);
}
