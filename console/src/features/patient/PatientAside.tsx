import { ActiveAlerts } from '../alerts/ActiveAlerts';
import { LatestFigures } from './LatestFigures';

/** The patient's current state, shown beside whatever is being written to them. */
export function PatientAside() {
  return (
    <div className="flex flex-col gap-3">
      <ActiveAlerts isCompact />
      <LatestFigures />
    </div>
  );
}
