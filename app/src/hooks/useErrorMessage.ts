import { useTranslate } from '../i18n/hooks';
import { ServerError, UnreachableError } from '../services/http/requestError';

/** Returns a function that words any failure for the user. */
export function useErrorMessage() {
  const t = useTranslate();
  return (error: unknown): string => {
    if (error instanceof UnreachableError) return t('connection.requestFailed');
    if (!(error instanceof ServerError)) return t('common.unexpectedError');
    return Object.values(error.reply.fields ?? {})[0] ?? error.reply.message;
  };
}
