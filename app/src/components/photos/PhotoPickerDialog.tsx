import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../hooks/contexts';
import { useTranslate } from '../../i18n/hooks';
import type { ImageSource } from '../../platform/types';
import { resizeImage } from '../../services/resizeImage';
import { CameraIcon, CircleAlertIcon, ImageIcon, LockIcon } from '../../theme/icons';
import { Button, Callout, Dialog } from '../ui';

const SOURCES = [
  { source: 'camera', icon: CameraIcon },
  { source: 'library', icon: ImageIcon },
] as const;

interface PhotoPickerDialogProps {
  /** Receives the resized photo as a JPEG data URI. */
  onPicked: (dataUri: string) => void;
  onClose: () => void;
}

export function PhotoPickerDialog({ onPicked, onClose }: PhotoPickerDialogProps) {
  const t = useTranslate();
  const { platform } = useServices();
  const pickMutation = useMutation({
    async mutationFn(source: ImageSource) {
      const image = await platform.pickImage(source);
      if (image === 'denied' || image === 'cancelled') return image;
      onPicked(await resizeImage(image));
      platform.deleteTemporaryFiles();
      onClose();
      return 'picked';
    },
  });

  return (
    <Dialog title={t('photo.add')} onDismiss={onClose}>
      {pickMutation.isSuccess && pickMutation.data === 'denied' && (
        <Callout
          tone="warning"
          icon={LockIcon}
          message={t(`photo.denied.${pickMutation.variables}`)}
          isAnnounced
        >
          <Button label={t('common.openSettings')} onPress={platform.openSystemSettings} />
        </Callout>
      )}
      {pickMutation.isError && (
        <Callout tone="urgent" icon={CircleAlertIcon} message={t('photo.unreadable')} isAnnounced />
      )}
      {SOURCES.map(({ source, icon }) => (
        <Button
          key={source}
          variant="secondary"
          icon={icon}
          label={t(`photo.source.${source}`)}
          isBusy={pickMutation.isPending && pickMutation.variables === source}
          onPress={() => pickMutation.mutate(source)}
        />
      ))}
      <Button variant="link" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
