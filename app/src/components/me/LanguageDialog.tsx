import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@cleartide/core';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/contexts';
import { useTranslate } from '../../i18n/hooks';
import { Button, Dialog, RadioList } from '../ui';

export function LanguageDialog({ onClose }: { onClose: () => void }) {
  const t = useTranslate();
  const { preferences } = useServices();
  const chosenLanguage = useStore(preferences, (state) => state.language);
  const options = [
    { value: null, label: t('me.phoneLanguage') },
    ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
  ];

  function chooseLanguage(language: Language | null) {
    preferences.setState({ language });
    onClose();
  }

  return (
    <Dialog title={t('me.language')} onDismiss={onClose}>
      <RadioList
        label={t('me.language')}
        options={options}
        value={chosenLanguage}
        onChange={chooseLanguage}
      />
      <Button variant="link" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
