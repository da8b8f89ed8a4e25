import { useState } from 'react';
import type { PhotoSource } from '../../hooks/queries/usePhoto';
import { useTranslate } from '../../i18n/hooks';
import { CameraIcon, XIcon } from '../../theme/icons';
import { PhotoPickerDialog } from '../photos/PhotoPickerDialog';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { Button, Field } from '../ui';

interface LabPhotoFieldProps {
  photo: PhotoSource | undefined;
  /** Receives a new photo's data URI, or `undefined` when the photo is removed. */
  onChange: (dataUri: string | undefined) => void;
}

export function LabPhotoField({ photo, onChange }: LabPhotoFieldProps) {
  const t = useTranslate();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <Field label={t('lab.photoOptional')}>
      {photo ? (
        <>
          <PhotoThumbnail source={photo} label={t('lab.photo')} />
          <Button
            variant="link"
            icon={XIcon}
            label={t('photo.remove')}
            onPress={() => onChange(undefined)}
          />
        </>
      ) : (
        <Button
          variant="secondary"
          icon={CameraIcon}
          label={t('photo.add')}
          onPress={() => setIsPicking(true)}
        />
      )}
      {isPicking && <PhotoPickerDialog onPicked={onChange} onClose={() => setIsPicking(false)} />}
    </Field>
  );
}
