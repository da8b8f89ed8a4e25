import { BookOpen, History, ListChecks, MessagesSquare, Settings, Users } from 'lucide-react';

export const SECTIONS = [
  { path: '/', label: 'Worklist', icon: ListChecks },
  { path: '/patients', label: 'Patients', icon: Users },
  { path: '/inbox', label: 'Inbox', icon: MessagesSquare },
  { path: '/articles', label: 'Articles', icon: BookOpen },
  { path: '/audit', label: 'Audit trail', icon: History },
  { path: '/settings', label: 'Settings', icon: Settings },
];

export function findSection(pathname: string) {
  const [, firstSegment = ''] = pathname.split('/');
  return SECTIONS.find(({ path }) => path === `/${firstSegment}`);
}
