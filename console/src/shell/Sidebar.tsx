import { LogOut } from 'lucide-react';
import { NavLink, useNavigate } from 'react-router';
import logoUrl from '../assets/logo.svg';
import { IconButton } from '../components/Button';
import { hasReason } from '../features/worklist/worklistFilters';
import { confirmLeaving, discardUnsavedChanges } from '../forms/unsavedChanges';
import type { ConnectionState } from '../live/useLiveConnection';
import { useClinic } from '../queries/clinic';
import { useWorklist } from '../queries/patients';
import { signOut } from '../session/sessionService';
import { useCurrentUser } from '../session/sessionStore';
import { SECTIONS } from './sections';

const CONNECTION_STATES: Record<ConnectionState, { label: string; className: string }> = {
  connecting: { label: 'Connecting', className: 'bg-muted' },
  connected: { label: 'Live', className: 'bg-good' },
  disconnected: { label: 'Not live', className: 'bg-warning' },
};

export function Sidebar({ connectionState }: { connectionState: ConnectionState }) {
  const user = useCurrentUser();
  const navigate = useNavigate();
  const { data: clinic } = useClinic();
  const { data: worklist = [] } = useWorklist();
  const connection = CONNECTION_STATES[connectionState];
  const countsByPath: Record<string, number> = {
    '/': worklist.length,
    '/inbox': worklist.filter((patient) => hasReason(patient, ['unansweredMessage'])).length,
  };

  async function handleSignOut() {
    if (!(await confirmLeaving())) return;
    discardUnsavedChanges();
    // The next person at this computer starts from the worklist, not from this user's patient.
    await navigate('/');
    signOut('requested');
  }

  return (
    <aside
      aria-label="Console"
      className="flex w-[92px] shrink-0 flex-col gap-5 overflow-y-auto border-r bg-card px-2 pb-3 pt-5 xl:w-56 xl:px-3"
    >
      <div className="flex items-center justify-center gap-3 xl:justify-start xl:px-1">
        <img src={logoUrl} alt="" className="size-11" />
        <div className="hidden min-w-0 xl:block">
          <p className="text-heading font-bold">Cleartide</p>
          <p className="line-clamp-2 text-caption text-muted">{clinic?.name}</p>
        </div>
      </div>
      <nav aria-label="Main" className="flex flex-1 flex-col gap-1">
        {SECTIONS.map(({ path, label, icon: Icon }) => (
          <NavLink
            key={path}
            to={path}
            end={path === '/'}
            className="relative flex flex-col items-center gap-1 rounded-xl py-2.5 text-caption font-semibold text-muted hover:bg-raised hover:text-foreground aria-[current=page]:bg-primary/15 aria-[current=page]:text-primary-text xl:flex-row xl:gap-3 xl:px-3 xl:text-dense"
          >
            <Icon size={20} />
            {label}
            {Boolean(countsByPath[path]) && (
              <span className="absolute right-1 top-1 min-w-5 rounded-full bg-hairline px-1.5 text-center text-caption tabular-nums text-foreground xl:static xl:ml-auto">
                {countsByPath[path]}
                <span className="sr-only"> waiting</span>
              </span>
            )}
          </NavLink>
        ))}
      </nav>
      <div className="flex flex-col items-center gap-1 border-t pt-3 xl:flex-row xl:pl-3">
        <div className="min-w-0 flex-1">
          <p className="hidden truncate font-semibold xl:block">{user?.displayName}</p>
          <p role="status" className="flex items-center gap-1.5 text-caption text-muted">
            <span className={`size-2 shrink-0 rounded-full ${connection.className}`} />
            {connection.label}
          </p>
        </div>
        <IconButton label="Sign out" icon={LogOut} onClick={handleSignOut} />
      </div>
    </aside>
  );
}
