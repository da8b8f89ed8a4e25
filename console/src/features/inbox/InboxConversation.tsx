import { MessageCircle } from 'lucide-react';
import { Link } from 'react-router';
import { Avatar } from '../../components/Avatar';
import { LinkButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { PatientAside } from '../patient/PatientAside';
import { usePatient } from '../patient/PatientRoute';
import { PatientSummaryLine } from '../patient/PatientSummaryLine';
import { Thread } from './Thread';

export function NoConversation() {
  return (
    <EmptyState
      icon={MessageCircle}
      tone="primary"
      title="No conversation open"
      action={<LinkButton to="/patients">Find a patient</LinkButton>}
    >
      Choose one from the list, or write first from a patient’s Messages tab.
    </EmptyState>
  );
}

export function InboxConversation() {
  const { patientId, profile } = usePatient();
  return (
    <>
      <div className="flex min-w-0 flex-col max-md:h-[480px] md:flex-1">
        <header className="flex items-center gap-3 border-b px-gutter py-3.5">
          <Avatar name={profile.displayName} />
          <div className="min-w-0">
            <h2 className="text-body font-semibold">{profile.displayName}</h2>
            <p className="text-caption text-muted">
              <PatientSummaryLine />
            </p>
          </div>
        </header>
        {profile.closed && (
          <div className="p-3">
            <Notice tone="warning">This account is closed. A reply reaches nobody.</Notice>
          </div>
        )}
        <Thread />
      </div>
      <section
        aria-label="Latest figures and alerts"
        className="relative shrink-0 overflow-y-auto border-l p-3 md:w-56 xl:w-[272px] xl:p-4"
      >
        <div className="flex items-baseline justify-between px-1 pb-3 pt-1.5">
          <h2 className="font-semibold">Latest</h2>
          <Link to={`/patients/${patientId}`} className="link text-caption">
            Full record
          </Link>
        </div>
        <PatientAside />
      </section>
    </>
  );
}
