import { WifiOff } from 'lucide-react';
import { Suspense, useEffect, useRef } from 'react';
import { Outlet, useLocation } from 'react-router';
import { ConfirmationHost } from '../components/Confirmation';
import { Skeleton } from '../components/QueryView';
import { ToastHost } from '../components/Toasts';
import { SignInPage } from '../features/signIn/SignInPage';
import { useUnsavedChangesGuard } from '../forms/unsavedChanges';
import { useLiveConnection } from '../live/useLiveConnection';
import { useWorklist } from '../queries/patients';
import { POLL_INTERVAL_SECONDS } from '../queries/queryClient';
import { IdleWarning } from '../session/IdleWarning';
import { useCurrentUser } from '../session/sessionStore';
import { findSection } from './sections';
import { Sidebar } from './Sidebar';
import { UrgentBanner, useUrgentAlerts } from './UrgentBanner';

function SignedInShell() {
  const socketState = useLiveConnection();
  // Urgent alerts come from the worklist, so a connected socket alone does not mean live.
  const { errorUpdatedAt, dataUpdatedAt } = useWorklist();
  const connectionState = errorUpdatedAt > dataUpdatedAt ? 'disconnected' : socketState;
  const urgentAlerts = useUrgentAlerts();
  const { pathname } = useLocation();
  const mainRef = useRef<HTMLElement>(null);
  useUnsavedChangesGuard();

  useEffect(() => {
    const prefix = urgentAlerts.length > 0 ? `(${urgentAlerts.length} urgent) ` : '';
    // Never a patient's name: titles stay in the browser's history.
    document.title = `${prefix}${findSection(pathname)?.label ?? 'Not found'} · Cleartide`;
  }, [pathname, urgentAlerts.length]);

  useEffect(() => {
    const main = mainRef.current;
    main?.scrollTo(0, 0);
    if (!main?.contains(document.activeElement)) main?.focus();
  }, [pathname]);

  return (
    <div className="flex h-dvh">
      <button
        type="button"
        onClick={() => mainRef.current?.focus()}
        className="fixed -top-20 left-3 z-30 rounded-xl bg-primary px-4 py-2.5 font-semibold text-page focus:top-3"
      >
        Skip to content
      </button>
      <Sidebar connectionState={connectionState} />
      <div className="flex min-w-0 flex-1 flex-col">
        <UrgentBanner urgentAlerts={urgentAlerts} />
        {connectionState === 'disconnected' && (
          <p
            role="alert"
            className="flex items-center gap-3 border-b border-warning/40 bg-warning/15 px-6 py-2.5 xl:px-8"
          >
            <WifiOff size={18} className="shrink-0 text-warning-text" />
            <span>
              <strong className="font-semibold">Live updates are down.</strong> New alerts and
              messages may be late. Reconnecting, and checking every {POLL_INTERVAL_SECONDS}{' '}
              seconds.
            </span>
          </p>
        )}
        <main
          ref={mainRef}
          tabIndex={-1}
          className="relative flex min-h-0 flex-1 flex-col overflow-y-auto focus-visible:outline-none roomy:scroll-pt-40"
        >
          <Suspense fallback={<Skeleton />}>
            <Outlet />
          </Suspense>
        </main>
      </div>
      <ToastHost />
      <ConfirmationHost />
      <IdleWarning />
    </div>
  );
}

/** Sign-in is shown at the requested address, so a link from an e-mail opens once signed in. */
export function Shell() {
  const user = useCurrentUser();
  return user ? <SignedInShell key={user.id} /> : <SignInPage />;
}
