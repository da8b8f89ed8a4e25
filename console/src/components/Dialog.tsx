import {
  useId,
  useLayoutEffect,
  useRef,
  type KeyboardEvent,
  type ReactNode,
  type SyntheticEvent,
} from 'react';
import { createPortal } from 'react-dom';
import { DialogAnnouncement } from './DialogAnnouncement';

interface DialogProps {
  title: string;
  /** Called on Escape. The dialog stays open until its owner unmounts it. */
  onClose: () => void;
  isFullScreen?: boolean;
  toolbar?: ReactNode;
  children: ReactNode;
}

/** A modal dialog. The browser traps the focus inside it and restores the focus on close. */
export function Dialog({ title, onClose, isFullScreen, toolbar, children }: DialogProps) {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const titleId = useId();

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    return () => dialog?.close();
  }, []);

  function requestClose(event: SyntheticEvent) {
    event.preventDefault();
    event.stopPropagation();
    onClose();
  }

  // Browsers close a dialog on a repeated Escape even when its cancel event is prevented.
  function handleKeyDown(event: KeyboardEvent) {
    if (event.key === 'Escape') requestClose(event);
  }

  return createPortal(
    <dialog
      ref={dialogRef}
      aria-labelledby={titleId}
      onCancel={requestClose}
      onKeyDown={handleKeyDown}
      className={`flex-col gap-3 rounded-hero border bg-card p-6 text-foreground shadow-2xl backdrop:bg-black/50 open:flex ${isFullScreen ? 'size-full' : 'w-[480px]'}`}
    >
      <div className="flex items-center justify-between gap-4">
        <h2 id={titleId} className="min-w-0 text-heading font-bold">
          {title}
        </h2>
        {toolbar}
      </div>
      <DialogAnnouncement />
      {children}
    </dialog>,
    document.body
  );
}

export function DialogActions({ children }: { children: ReactNode }) {
  return <div className="flex flex-wrap justify-end gap-2 pt-3">{children}</div>;
}
