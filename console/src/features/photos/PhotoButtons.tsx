import { Image } from 'lucide-react';
import { useState } from 'react';
import { DialogButton } from '../../components/DialogButton';
import { usePhoto } from '../../queries/records';
import { BlobImage } from './BlobImage';
import { PhotoViewer, type PhotoProps } from './PhotoViewer';

/** Fetches the photo only when pressed, so the audit trail records only photos that were opened. */
export function PhotoButton(photo: PhotoProps) {
  return (
    <DialogButton
      size="small"
      icon={Image}
      renderDialog={(onClose) => <PhotoViewer {...photo} onClose={onClose} />}
    >
      View photo
    </DialogButton>
  );
}

/** Has a fixed size, so that a thread does not jump as its photos load. */
export function PhotoThumbnail(photo: PhotoProps) {
  const { data: blob, isError } = usePhoto(photo.fileId);
  const [isOpen, setIsOpen] = useState(false);
  const placeholder = isError ? 'The photo did not load. Open it to try again.' : 'Loading photo…';
  return (
    <>
      <button
        type="button"
        onClick={() => setIsOpen(true)}
        className="my-1 block h-44 w-56 max-w-full cursor-zoom-in overflow-hidden rounded-xl bg-page text-caption text-muted"
      >
        {blob ? (
          <BlobImage blob={blob} alt={photo.title} className="size-full object-cover" />
        ) : (
          placeholder
        )}
      </button>
      {isOpen && <PhotoViewer {...photo} onClose={() => setIsOpen(false)} />}
    </>
  );
}
