import { Siren, TriangleAlert } from 'lucide-react';
import { IconTile } from '../../components/Badge';
import { QueryView } from '../../components/QueryView';
import { formatter, joinDetails } from '../../lib/format';
import { useActiveAlerts } from '../../queries/alerts';
import { usePatient } from '../patient/PatientRoute';
import { AlertSummary } from './AlertSummary';
import { describeAcknowledgement, describeOutcome } from './alertText';
import { ReviewStatus } from './ReviewStatus';

/** Lists the patient's unresolved alerts and unreviewed urgent ones. Renders nothing without any. */
export function ActiveAlerts({ isCompact }: { isCompact?: boolean }) {
  const { patientId, today } = usePatient();
  const query = useActiveAlerts(patientId);

  return (
    <QueryView query={query} subject="the open alerts" isCompact>
      {(alerts) =>
        alerts.length > 0 && (
          <ul aria-label="Open alerts" className="surface shrink-0 divide-y overflow-hidden">
            {alerts.map((alert) => (
              <li
                key={alert.id}
                className={`flex items-center gap-3 px-4 py-3 ${alert.urgent ? 'bg-urgent/10' : 'bg-warning/10'}`}
              >
                {!isCompact && (
                  <IconTile
                    icon={alert.urgent ? Siren : TriangleAlert}
                    tone={alert.urgent ? 'urgent' : 'warning'}
                  />
                )}
                <div className="min-w-0 flex-1">
                  <AlertSummary
                    alert={alert}
                    details={joinDetails(
                      formatter.formatDateTime(alert.measuredAt, today),
                      describeOutcome(alert),
                      !isCompact && describeAcknowledgement(alert)
                    )}
                  />
                </div>
                {!isCompact && <ReviewStatus alert={alert} />}
              </li>
            ))}
          </ul>
        )
      }
    </QueryView>
  );
}
