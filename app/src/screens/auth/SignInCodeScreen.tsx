import { SIGN_IN_CODE_LENGTH } from '@cleartide/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import {
  Button,
  CodeInput,
  ErrorCallout,
  IconTile,
  ScreenIntro,
  ScrollScreen,
  useToast,
} from '../../components/ui';
import { useServices } from '../../hooks/contexts';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useTranslate } from '../../i18n/hooks';
import type { ScreenProps } from '../../navigation/routes';
import { isRefusal, UnreachableError } from '../../services/http/requestError';
import { ShieldCheckIcon } from '../../theme/icons';

const RESEND_DELAY_SECONDS = 30;

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>) {
  const contact = route.params;
  const t = useTranslate();
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const { authApi, session } = useServices();
  const [code, setCode] = useState('');
  const [secondsLeft, setSecondsLeft] = useState(RESEND_DELAY_SECONDS);

  const verification = useMutation({
    mutationFn: async (enteredCode: string) =>
      session.signIn(await authApi.verifyCode({ ...contact, code: enteredCode })),
    onError: (error) => isRefusal(error) && setCode(''),
  });
  const resend = useMutation({
    mutationFn: () => authApi.requestCode(contact),
    onSuccess() {
      setCode('');
      verification.reset();
      setSecondsLeft(RESEND_DELAY_SECONDS);
      showToast(t('auth.codeResent'));
    },
  });

  useEffect(() => {
    if (secondsLeft === 0) return;
    const timer = setTimeout(() => setSecondsLeft(secondsLeft - 1), 1000);
    return () => clearTimeout(timer);
  }, [secondsLeft]);

  function changeCode(newCode: string) {
    if (verification.isPending || newCode === code) return;
    setCode(newCode);
    if (newCode.length === SIGN_IN_CODE_LENGTH) verification.mutate(newCode);
    else verification.reset();
  }

  const submitLabel = t(
    verification.error instanceof UnreachableError ? 'common.retry' : 'common.continue'
  );
  return (
    <ScrollScreen
      title={t('auth.signIn')}
      footer={
        <Button
          label={submitLabel}
          isBusy={verification.isPending}
          onPress={() => verification.mutate(code)}
        />
      }
    >
      <ScreenIntro
        picture={<IconTile icon={ShieldCheckIcon} isLarge />}
        title={t('auth.enterCode')}
        message={t('auth.codeSentTo', { address: contact.email ?? contact.phone ?? '' })}
      />
      <CodeInput
        label={t('auth.code')}
        value={code}
        onChange={changeCode}
        error={verification.error ? getErrorMessage(verification.error) : undefined}
      />
      <ErrorCallout error={resend.error} />
      <Button
        variant="link"
        label={secondsLeft > 0 ? t('auth.resendIn', { seconds: secondsLeft }) : t('auth.resend')}
        disabled={secondsLeft > 0}
        isBusy={resend.isPending}
        onPress={resend.mutate}
      />
    </ScrollScreen>
  );
}
