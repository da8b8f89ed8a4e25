import { usePendingWrites } from '../../hooks/useOutbox';
import { useTranslate } from '../../i18n/hooks';
import { CloudUploadIcon } from '../../theme/icons';
import { Callout } from '../ui';

/** Reports and exports are made by the server, so they lack what is still in the outbox. */
export function UnsentRecordsWarning() {
  const t = useTranslate();
  if (usePendingWrites('record').length === 0) return null;
  return <Callout tone="warning" icon={CloudUploadIcon} message={t('report.unsentWarning')} />;
}
