import { describeAlert, type Alert, type PatientOverview } from '@cleartide/core';
import { ArrowRight, Siren } from 'lucide-react';
import { useEffect, useMemo, useRef } from 'react';
import { Link } from 'react-router';
import { announceInDialogs } from '../components/DialogAnnouncement';
import { formatter } from '../lib/format';
import { showDesktopNotification } from '../live/desktopNotifications';
import { useWorklist } from '../queries/patients';

interface UrgentAlert {
  patient: PatientOverview;
  alert: Alert;
}

/**
 * Returns the unreviewed urgent alerts, newest first. They come from the worklist and not from
 * socket events, so one raised while the socket was down is announced too.
 */
export function useUrgentAlerts(): UrgentAlert[] {
  const { data: worklist } = useWorklist();
  return useMemo(
    () =>
      (worklist ?? [])
        .flatMap((patient) =>
          patient.reasons.flatMap((reason) =>
            reason.type === 'urgentAlert' ? [{ patient, alert: reason.alert }] : []
          )
        )
        .sort(
          (first, second) => Date.parse(second.alert.createdAt) - Date.parse(first.alert.createdAt)
        ),
    [worklist]
  );
}

const LINK_CLASSES =
  'flex h-8 shrink-0 items-center gap-1.5 rounded-[10px] px-3 font-semibold focus-visible:outline-page';

export function UrgentBanner({ urgentAlerts }: { urgentAlerts: UrgentAlert[] }) {
  const [newest, ...others] = urgentAlerts;
  const newestRaisedMs = newest ? Date.parse(newest.alert.createdAt) : 0;
  const newestPatientName = newest?.patient.displayName;
  const lastNotifiedMsRef = useRef(0);

  useEffect(() => {
    if (newestRaisedMs <= lastNotifiedMsRef.current) return;
    lastNotifiedMsRef.current = newestRaisedMs;
    showDesktopNotification(`urgent-${newestRaisedMs}`, 'An urgent alert needs review.');
    announceInDialogs(`New urgent alert for ${newestPatientName}.`);
  }, [newestRaisedMs, newestPatientName]);

  // The live region stays mounted, because screen readers announce changes to its content.
  return (
    <div role="alert" aria-label="Urgent alerts">
      {newest && (
        <div className="flex flex-wrap items-center gap-x-3 bg-urgent-text px-6 py-1.5 text-page xl:px-8">
          <Siren size={18} className="shrink-0" />
          <p className="min-w-0 flex-1 basis-40 font-medium">
            <strong className="font-bold">Urgent: {newest.patient.displayName}.</strong>{' '}
            {describeAlert(newest.alert, newest.patient.today, formatter).title}, not yet reviewed.
          </p>
          {others.length > 0 && (
            <Link to="/" className={`${LINK_CLASSES} underline`}>
              {others.length} more urgent
            </Link>
          )}
          <Link
            to={`/patients/${newest.patient.patientId}`}
            className={`${LINK_CLASSES} bg-page text-foreground hover:bg-raised`}
          >
            Open patient <ArrowRight size={16} />
          </Link>
        </div>
      )}
    </div>
  );
}
