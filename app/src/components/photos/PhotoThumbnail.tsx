import { colors } from '@cleartide/core/tokens';
import { Image } from 'expo-image';
import { useState } from 'react';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { usePhoto, type PhotoSource } from '../../hooks/queries/usePhoto';
import { useTranslate } from '../../i18n/hooks';
import { ImageOffIcon } from '../../theme/icons';
import { Text } from '../ui';
import { PhotoViewer } from './PhotoViewer';

/** Shows a photo, and opens it full screen when tapped. */
export function PhotoThumbnail({ source, label }: { source: PhotoSource; label: string }) {
  const t = useTranslate();
  const { uri, query } = usePhoto(source);
  const [isOpen, setIsOpen] = useState(false);
  const hasFailed = uri === undefined && query.isError;
  return (
    <>
      <Pressable
        role="button"
        aria-label={hasFailed ? t('photo.loadFailed') : t('photo.open', { label })}
        onPress={() => (uri ? setIsOpen(true) : query.refetch())}
        className="min-h-44 min-w-48 items-center justify-center gap-2 overflow-hidden rounded-control bg-raised p-3 active:opacity-70"
      >
        {uri !== undefined && (
          <Image
            source={{ uri }}
            accessibilityLabel={label}
            contentFit="cover"
            contentPosition="top"
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        )}
        {uri === undefined && !hasFailed && <ActivityIndicator aria-hidden color={colors.muted} />}
        {hasFailed && <ImageOffIcon size={28} color={colors.muted} />}
        {hasFailed && (
          <Text tone="muted" className="text-center">
            {t('photo.loadFailed')}
          </Text>
        )}
      </Pressable>
      {isOpen && uri !== undefined && (
        <PhotoViewer uri={uri} label={label} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
