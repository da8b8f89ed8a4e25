import { useState } from 'react';
import { create } from 'zustand';
import { Notice } from './Notice';

const useAnnouncement = create(() => ({ message: '' }));

/** Repeats `message` inside any open dialog, because a modal makes the page behind it inert. */
export function announceInDialogs(message: string): void {
  useAnnouncement.setState({ message });
}

export function DialogAnnouncement() {
  const announcement = useAnnouncement();
  const [announcementAtOpen] = useState(announcement);
  return announcement === announcementAtOpen ? null : (
    <Notice tone="urgent">{announcement.message}</Notice>
  );
}
