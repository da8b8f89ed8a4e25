import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { selectWrites, type Entity, type PendingWrite } from '../services/outbox/pendingWrite';
import { useAccount } from './contexts';

/** Selects from the outbox, and renders again only when the selection changes. */
export function useOutbox<Selection>(select: (writes: PendingWrite[]) => Selection): Selection {
  return useStore(
    useAccount().outbox.store,
    useShallow(({ writes }) => select(writes))
  );
}

export function usePendingWrites<Name extends Entity>(entity: Name) {
  return useOutbox((writes) => selectWrites(writes, entity));
}
