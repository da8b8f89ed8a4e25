import { Thread } from './Thread';

/** The thread is positioned absolutely, so that it fills the page and scrolls instead of growing it. */
export function MessagesTab() {
  return (
    <div className="surface relative min-h-96 flex-1 overflow-hidden">
      <div className="absolute inset-0 flex flex-col">
        <Thread />
      </div>
    </div>
  );
}
