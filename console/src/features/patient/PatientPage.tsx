import { Download, Plus } from 'lucide-react';
import { Suspense } from 'react';
import { NavLink, Outlet, useMatch } from 'react-router';
import { Avatar } from '../../components/Avatar';
import { LinkButton } from '../../components/Button';
import { DialogButton } from '../../components/DialogButton';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Skeleton } from '../../components/QueryView';
import { useIsAwaitingReply } from '../inbox/useIsAwaitingReply';
import { usePatient } from './PatientRoute';
import { PatientSummaryLine } from './PatientSummaryLine';
import { ReportDialog } from './ReportDialog';

const TAB_LABELS = {
  '.': 'Overview',
  trends: 'Trends',
  records: 'Records',
  alerts: 'Alerts',
  care: 'Care records',
  messages: 'Messages',
  limits: 'Limits',
  audit: 'Audit trail',
};

function PatientTabs() {
  const isAwaitingReply = useIsAwaitingReply(usePatient().patientId);
  return (
    <nav aria-label="Patient" className="flex flex-wrap gap-x-6 border-b">
      {Object.entries(TAB_LABELS).map(([path, label]) => (
        <NavLink
          key={path}
          to={path}
          end={path === '.'}
          className="-mb-px border-b-2 border-transparent py-2.5 font-semibold text-muted hover:text-foreground aria-[current=page]:border-primary aria-[current=page]:text-foreground"
        >
          {label}
          {path === 'messages' && isAwaitingReply && (
            <span className="text-warning-text"> · Waiting</span>
          )}
        </NavLink>
      ))}
    </nav>
  );
}

export function PatientPage() {
  const { profile } = usePatient();
  const isWritingCareRecord = useMatch('/patients/:patientId/care/new') !== null;

  return (
    <Page
      title={profile.displayName}
      description={<PatientSummaryLine />}
      leading={<Avatar name={profile.displayName} isLarge />}
      tabs={<PatientTabs />}
      actions={
        <>
          <DialogButton
            icon={Download}
            renderDialog={(onClose) => <ReportDialog onClose={onClose} />}
          >
            Report
          </DialogButton>
          {!isWritingCareRecord && (
            <LinkButton to="care/new" variant="primary" icon={Plus}>
              New care record
            </LinkButton>
          )}
        </>
      }
    >
      {profile.closed && (
        <Notice tone="warning">
          This patient closed their account. The record is kept, but messages and care records no
          longer reach them.
        </Notice>
      )}
      <Suspense fallback={<Skeleton />}>
        <Outlet />
      </Suspense>
    </Page>
  );
}
