import { createErrorMap, messageInputSchema } from '@cleartide/core';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { View } from 'react-native';
import { useAccount, usePatient, useServices } from '../../hooks/contexts';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter, useTranslate } from '../../i18n/hooks';
import { CameraIcon, SendHorizontalIcon, XIcon } from '../../theme/icons';
import { PhotoPickerDialog } from '../photos/PhotoPickerDialog';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { IconButton, Text, TextBox } from '../ui';

interface Draft {
  text: string;
  dataUri?: string;
  error?: string;
}

const EMPTY_DRAFT: Draft = { text: '' };

export function Composer() {
  const t = useTranslate();
  const formatter = useFormatter();
  const { clock } = useServices();
  const { outbox } = useAccount();
  const patientId = usePatient().profile.userId;
  const [{ text, dataUri, error }, setDraft] = useState(EMPTY_DRAFT);
  const [isPicking, setIsPicking] = useState(false);
  const editDraft = (change: Partial<Draft>) =>
    setDraft((current) => ({ ...current, error: undefined, ...change }));
  useAnnouncement(error);

  function sendMessage() {
    const parsedText = messageInputSchema.shape.text.safeParse(text, {
      error: createErrorMap(formatter),
    });
    if (!parsedText.success) return editDraft({ error: parsedText.error.issues[0]?.message });
    if (!parsedText.data && !dataUri) return;
    try {
      outbox.add(
        'message',
        { id: randomUUID(), patientId, text: parsedText.data, writtenAt: clock.getNow() },
        dataUri
      );
      setDraft(EMPTY_DRAFT);
    } catch {
      editDraft({ error: t('common.unexpectedError') });
    }
  }

  return (
    <View className="gap-2 border-t border-hairline p-3">
      {dataUri !== undefined && (
        <View className="flex-row gap-2">
          <PhotoThumbnail source={{ dataUri }} label={t('consult.photo')} />
          <IconButton
            icon={XIcon}
            accessibilityLabel={t('photo.remove')}
            onPress={() => editDraft({ dataUri: undefined })}
          />
        </View>
      )}
      {error !== undefined && (
        <Text role="alert" tone="urgent">
          {error}
        </Text>
      )}
      <View className="flex-row items-center gap-2">
        <IconButton
          icon={CameraIcon}
          accessibilityLabel={t('photo.add')}
          onPress={() => setIsPicking(true)}
        />
        <View className="flex-1">
          <TextBox
            label={t('consult.message')}
            placeholder={t('consult.message')}
            multiline
            numberOfLines={text === '' ? 1 : undefined}
            className="max-h-32"
            error={error}
            value={text}
            onChangeText={(newText) => editDraft({ text: newText })}
          />
        </View>
        <IconButton
          icon={SendHorizontalIcon}
          isProminent
          accessibilityLabel={t('consult.send')}
          onPress={sendMessage}
        />
      </View>
      {isPicking && (
        <PhotoPickerDialog
          onPicked={(picked) => editDraft({ dataUri: picked })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}
