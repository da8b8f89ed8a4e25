import { emailSchema, LANGUAGE_NAMES, phoneSchema } from '@cleartide/core';
import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import logo from '../../../assets/logo.png';
import { FormScreen, FormTextField, useSchemaForm, useSubmit } from '../../components/form';
import { LanguageDialog } from '../../components/me/LanguageDialog';
import { Button, Callout, ScreenIntro, SegmentedControl, Text } from '../../components/ui';
import { useServices } from '../../hooks/contexts';
import { useFormatter, useTranslate } from '../../i18n/hooks';
import type { ScreenProps } from '../../navigation/routes';
import { LanguagesIcon, MailIcon, SmartphoneIcon } from '../../theme/icons';

const LOGO_STYLE = { width: 80, height: 80 };
const CHANNELS = ['email', 'phone'] as const;

const CHANNEL_INPUTS = {
  email: { icon: MailIcon, inputMode: 'email', autoComplete: 'email' },
  phone: { icon: SmartphoneIcon, inputMode: 'tel', autoComplete: 'tel' },
} as const;

const signInFormSchema = z.discriminatedUnion('channel', [
  z.object({ channel: z.literal('email'), email: emailSchema, phone: z.string() }),
  z.object({ channel: z.literal('phone'), email: z.string(), phone: phoneSchema }),
]);

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const t = useTranslate();
  const { language } = useFormatter();
  const { authApi, session } = useServices();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const { data: signInOptions } = useQuery({
    queryKey: ['signInOptions'],
    queryFn: authApi.getSignInOptions,
    retry: true,
  });
  const sessionState = session.store.getState();

  const form = useSchemaForm(() => signInFormSchema, { channel: 'email', email: '', phone: '' });
  const channel = useWatch({ control: form.control, name: 'channel' });
  const submission = useSubmit(form, async (values) => {
    const contact = { [values.channel]: values[values.channel] };
    await authApi.requestCode(contact);
    navigation.navigate('SignInCode', contact);
  });

  return (
    <FormScreen submitLabel={t('auth.sendCode')} form={form} submission={submission}>
      <ScreenIntro
        picture={<Image source={logo} accessibilityLabel="" style={LOGO_STYLE} />}
        title={t('auth.welcome')}
        message={t('auth.tagline')}
      />
      {sessionState.status === 'signedOut' && sessionState.wasEndedByServer && (
        <Callout tone="warning" message={t('auth.sessionEnded')} />
      )}
      {signInOptions?.sms && (
        <SegmentedControl
          label={t('auth.channel')}
          options={CHANNELS.map((value) => ({ value, label: t(`auth.channels.${value}`) }))}
          value={channel}
          onChange={(newChannel) => form.reset({ ...form.getValues(), channel: newChannel })}
        />
      )}
      <FormTextField
        key={channel}
        name={channel}
        label={t(`auth.${channel}`)}
        hint={t(`auth.${channel}Hint`)}
        {...CHANNEL_INPUTS[channel]}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submission.submit}
      />
      <Text tone="muted">{t('auth.newHere')}</Text>
      <Button
        variant="link"
        icon={LanguagesIcon}
        label={LANGUAGE_NAMES[language]}
        accessibilityLabel={`${t('me.language')}: ${LANGUAGE_NAMES[language]}`}
        onPress={() => setIsChoosingLanguage(true)}
      />
      {isChoosingLanguage && <LanguageDialog onClose={() => setIsChoosingLanguage(false)} />}
    </FormScreen>
  );
}
