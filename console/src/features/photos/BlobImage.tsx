import { useCallback, type ComponentProps } from 'react';

/** Shows an image that was fetched with the bearer token, which an `src` URL cannot carry. */
export function BlobImage({
  blob,
  alt,
  ...imageProps
}: { blob: Blob; alt: string } & ComponentProps<'img'>) {
  const attachSource = useCallback(
    (image: HTMLImageElement) => {
      const objectUrl = URL.createObjectURL(blob);
      image.src = objectUrl;
      return () => URL.revokeObjectURL(objectUrl);
    },
    [blob]
  );
  return <img ref={attachSource} alt={alt} {...imageProps} />;
}
