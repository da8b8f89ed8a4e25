import { useAccount } from '../../hooks/contexts';
import { hasStatus } from '../../services/http/requestError';

/** Returns a function that awaits the request for a profile or link, then reloads the user, which opens Home. */
export function useFinishOnboarding() {
  const { api, cacheUpdates } = useAccount();
  return async (request: Promise<unknown>) => {
    try {
      await request;
    } catch (error) {
      // 409 means that an earlier attempt succeeded and its reply was lost.
      if (!hasStatus(error, 409)) throw error;
    }
    await cacheUpdates.applyUser(await api.getUser());
  };
}
