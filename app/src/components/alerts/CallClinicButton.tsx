import { createPhoneUrl } from '@cleartide/core';
import { Linking } from 'react-native';
import { usePatient } from '../../hooks/contexts';
import { useTranslate } from '../../i18n/hooks';
import { PhoneIcon } from '../../theme/icons';
import { Button, useToast, type ButtonProps } from '../ui';

/** Returns a function that dials the clinic. A device that cannot dial shows the number. */
export function useCallClinic() {
  const { clinicPhone } = usePatient().profile;
  const showToast = useToast();
  return () => Linking.openURL(createPhoneUrl(clinicPhone)).catch(() => showToast(clinicPhone));
}

export function CallClinicButton({ variant = 'urgent' }: Pick<ButtonProps, 'variant'>) {
  const t = useTranslate();
  const callClinic = useCallClinic();
  return (
    <Button
      variant={variant}
      icon={PhoneIcon}
      label={t('safety.callClinic')}
      onPress={callClinic}
    />
  );
}
