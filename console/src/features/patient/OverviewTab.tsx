import { ActiveAlerts } from '../alerts/ActiveAlerts';
import { CurrentPrescription } from '../care/CurrentPrescription';
import { MonthSheet } from '../records/MonthSheet';
import { ContactCard, FamilyCard } from './ContactCards';
import { DevicesCard, MachineCard } from './DeviceCards';
import { LatestFigures } from './LatestFigures';

export function OverviewTab() {
  return (
    <>
      <ActiveAlerts />
      <LatestFigures />
      <div className="grid items-start gap-4 lg:grid-cols-[minmax(0,2fr)_minmax(300px,1fr)]">
        <div className="grid gap-4">
          <MonthSheet />
          <CurrentPrescription />
        </div>
        <div className="grid gap-4">
          <ContactCard />
          <FamilyCard />
          <MachineCard />
          <DevicesCard />
        </div>
      </div>
    </>
  );
}
