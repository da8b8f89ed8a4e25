import { useTranslate } from '../../i18n/hooks';
import { TriangleAlertIcon } from '../../theme/icons';
import { Callout, Text } from '../ui';
import { CallClinicButton } from './CallClinicButton';

/** The advice for cloudy or bloody effluent, for when the server has not raised its alert yet. */
export function EffluentCallout({
  effluent,
  isUnsent,
}: {
  effluent: 'cloudy' | 'bloody';
  isUnsent: boolean;
}) {
  const t = useTranslate();
  return (
    <Callout
      tone="urgent"
      icon={TriangleAlertIcon}
      message={t(`safety.${effluent}Advice`)}
      isAnnounced
    >
      {isUnsent && (
        <Text variant="strong" tone="urgent">
          {t('safety.notReceived')}
        </Text>
      )}
      <CallClinicButton />
    </Callout>
  );
}
