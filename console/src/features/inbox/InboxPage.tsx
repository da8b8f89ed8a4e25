import type { InboxThread } from '@cleartide/core';
import { MessagesSquare } from 'lucide-react';
import { NavLink, Outlet } from 'react-router';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { TimeAgo } from '../../components/TimeAgo';
import { useInbox } from '../../queries/messages';

function ThreadLink({ thread }: { thread: InboxThread }) {
  const { patientId, patientName, lastMessage, unreadCount, waitingSince } = thread;
  return (
    <NavLink
      to={patientId}
      className="relative block rounded-control px-3 py-2.5 -outline-offset-2 hover:bg-card aria-[current=page]:bg-raised"
    >
      <span className="flex items-center justify-between gap-2">
        <span className="truncate font-semibold">{patientName}</span>
        {unreadCount > 0 && (
          <span className="min-w-[18px] shrink-0 rounded-full bg-primary px-1 text-center text-caption font-bold text-page">
            {unreadCount}
            <span className="sr-only"> unread</span>
          </span>
        )}
      </span>
      <span className={`line-clamp-2 text-caption ${unreadCount > 0 ? '' : 'text-muted'}`}>
        {lastMessage.senderRole !== 'patient' && `${lastMessage.senderName}: `}
        {lastMessage.text ?? 'Photo'}
      </span>
      <span
        className={`mt-1 block text-caption ${waitingSince ? 'font-medium text-warning-text' : 'text-muted'}`}
      >
        {waitingSince && 'Waiting · '}
        <TimeAgo instant={waitingSince ?? lastMessage.sentAt} />
      </span>
    </NavLink>
  );
}

export function InboxPage() {
  const query = useInbox();
  return (
    <div className="flex flex-1 flex-col md:min-h-0 md:flex-row">
      <div className="flex shrink-0 flex-col border-r max-md:max-h-72 md:w-56 xl:w-[300px]">
        <header className="px-5 pb-3 pt-gutter xl:px-8">
          <h1 className="text-title font-bold">Inbox</h1>
          <p className="mt-0.5 text-muted">Longest wait first</p>
        </header>
        <nav
          aria-label="Conversations"
          className="min-h-0 flex-1 space-y-1 overflow-y-auto px-2 pb-4 xl:pl-5 xl:pr-3"
        >
          <QueryView
            query={query}
            subject="the inbox"
            isCompact
            empty={
              <EmptyState icon={MessagesSquare} title="No messages yet">
                Messages from patients and family arrive here.
              </EmptyState>
            }
          >
            {(threads) =>
              threads.map((thread) => <ThreadLink key={thread.patientId} thread={thread} />)
            }
          </QueryView>
        </nav>
      </div>
      <Outlet />
    </div>
  );
}
