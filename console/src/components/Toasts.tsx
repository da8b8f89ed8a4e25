import { CircleAlert, CircleCheck, X } from 'lucide-react';
import { useEffect } from 'react';
import { create } from 'zustand';
import { IconButton } from './Button';

const SUCCESS_DURATION_MS = 5000;

interface Toast {
  message: string;
  kind: 'success' | 'error';
}

const useToasts = create<Toast[]>(() => []);

function removeToast(toast: Toast): void {
  useToasts.setState((toasts) => toasts.filter((other) => other !== toast), true);
}

/** Replaces the toast of the same kind. A success disappears by itself; an error stays until dismissed. */
export function showToast(message: string, kind: Toast['kind'] = 'success'): void {
  const toast = { message, kind };
  useToasts.setState((toasts) => [...toasts.filter((other) => other.kind !== kind), toast], true);
  if (kind === 'success') setTimeout(() => removeToast(toast), SUCCESS_DURATION_MS);
}

export function clearToasts(): void {
  useToasts.setState([], true);
}

export function ToastHost() {
  const toasts = useToasts();
  useEffect(() => clearToasts, []);

  return (
    <div
      aria-live="polite"
      className="pointer-events-none fixed inset-x-0 bottom-6 z-30 flex flex-col items-center gap-2 px-6"
    >
      {toasts.map((toast) => (
        <div
          key={toast.message}
          className="flex min-h-12 max-w-xl items-center gap-3 rounded-control border border-outline/60 bg-raised px-4 py-1 shadow-2xl"
        >
          {toast.kind === 'success' ? (
            <CircleCheck size={18} className="shrink-0 text-good-text" />
          ) : (
            <CircleAlert size={18} className="shrink-0 text-urgent-text" />
          )}
          <p className="min-w-0 py-2 font-medium">{toast.message}</p>
          {toast.kind === 'error' && (
            <div className="pointer-events-auto -mr-2">
              <IconButton label="Dismiss" icon={X} onClick={() => removeToast(toast)} />
            </div>
          )}
        </div>
      ))}
    </div>
  );
}
