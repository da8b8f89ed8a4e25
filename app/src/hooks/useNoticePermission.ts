import { useQuery } from '@tanstack/react-query';
import { useServices } from './contexts';
import { useOnForeground } from './useOnForeground';

/** Returns the notification permission. It asks once, and notices a change made in the phone's settings. */
export function useNoticePermission() {
  const { notices } = useServices().platform;
  const { data, refetch } = useQuery({
    queryKey: ['noticePermission'],
    async queryFn() {
      const permission = await notices.getPermission();
      return permission === 'undetermined' ? notices.requestPermission() : permission;
    },
    meta: { memoryOnly: true, ignoresServerChanges: true },
  });
  useOnForeground(refetch);
  return data;
}
