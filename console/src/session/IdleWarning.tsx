import { MINUTE_MS } from '@cleartide/core';
import { useEffect, useState } from 'react';
import { Button } from '../components/Button';
import { Dialog, DialogActions } from '../components/Dialog';
import { formatCount } from '../lib/format';
import { showDesktopNotification } from '../live/desktopNotifications';
import { getRemainingIdleMs, recordActivity } from './activity';
import { signOutIfIdle } from './sessionService';

const WARNING_PERIOD_MS = 2 * MINUTE_MS;
const CHECK_INTERVAL_MS = 1000;
const INPUT_EVENTS = ['pointerdown', 'pointermove', 'keydown', 'wheel', 'input'] as const;

/** Tracks user input, warns before the idle timeout and signs out when it passes. */
export function IdleWarning() {
  const [remainingSeconds, setRemainingSeconds] = useState<number | null>(null);
  const isWarning = remainingSeconds !== null;

  useEffect(() => {
    function checkTimeout() {
      signOutIfIdle();
      const remainingMs = getRemainingIdleMs();
      setRemainingSeconds(remainingMs > WARNING_PERIOD_MS ? null : Math.ceil(remainingMs / 1000));
    }

    // Once the warning is due, only its button extends the session. The input that wakes a
    // sleeping computer therefore cannot.
    function handleInput() {
      if (getRemainingIdleMs() > WARNING_PERIOD_MS) recordActivity();
      else checkTimeout();
    }

    const listeners = new AbortController();
    const options = { signal: listeners.signal, capture: true, passive: true };
    for (const name of INPUT_EVENTS) window.addEventListener(name, handleInput, options);
    document.addEventListener('visibilitychange', checkTimeout, options);
    const intervalId = setInterval(checkTimeout, CHECK_INTERVAL_MS);
    return () => {
      listeners.abort();
      clearInterval(intervalId);
    };
  }, []);

  useEffect(() => {
    if (isWarning) showDesktopNotification('idle', 'You are about to be signed out.');
  }, [isWarning]);

  function extendSession() {
    signOutIfIdle();
    recordActivity();
    setRemainingSeconds(null);
  }

  if (!isWarning) return null;
  return (
    <Dialog title="Are you still there?" onClose={extendSession}>
      <p className="text-muted">
        To protect patient records, you will be signed out in{' '}
        <strong className="tabular-nums text-foreground">
          {formatCount(remainingSeconds, 'second')}
        </strong>
        .
      </p>
      <DialogActions>
        <Button variant="primary" onClick={extendSession}>
          Stay signed in
        </Button>
      </DialogActions>
    </Dialog>
  );
}
