import { Page } from '../../components/Page';
import { QueryView } from '../../components/QueryView';
import { useClinic } from '../../queries/clinic';
import { IngestKeyCard, JoinCodeCard } from './AccessCodeCards';
import { ClinicCard } from './ClinicCard';
import { AccountCard, NotificationsCard } from './PersonalCards';
import { StaffCard } from './StaffCard';

export function SettingsPage() {
  const query = useClinic();
  return (
    <Page title="Settings" description="Your clinic, its staff and this computer">
      <QueryView query={query} subject="the settings">
        {(clinic) => (
          <div className="grid items-start gap-4 lg:grid-cols-2">
            <div className="grid gap-4">
              <ClinicCard clinic={clinic} />
              <JoinCodeCard joinCode={clinic.joinCode} />
              <IngestKeyCard />
            </div>
            <div className="grid gap-4">
              <StaffCard />
              <NotificationsCard />
              <AccountCard />
            </div>
          </div>
        )}
      </QueryView>
    </Page>
  );
}
