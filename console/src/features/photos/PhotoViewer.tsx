import { X, ZoomIn, ZoomOut } from 'lucide-react';
import { useRef, useState, type MouseEvent } from 'react';
import { flushSync } from 'react-dom';
import { IconButton } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { QueryView } from '../../components/QueryView';
import { usePhoto } from '../../queries/records';
import { BlobImage } from './BlobImage';

/** Relative to the size at which the whole photo fits. */
const ZOOM_PERCENTAGES = [100, 150, 200, 300, 400, 600];

export interface PhotoProps {
  fileId: string;
  title: string;
}

function panWhileDragging({ buttons, currentTarget, movementX, movementY }: MouseEvent): void {
  if (buttons === 1) currentTarget.parentElement?.scrollBy(-movementX, -movementY);
}

export function PhotoViewer({ fileId, title, onClose }: PhotoProps & { onClose: () => void }) {
  const query = usePhoto(fileId);
  const viewportRef = useRef<HTMLDivElement>(null);
  const [zoom, setZoom] = useState(100);

  /** Moves `stepCount` zoom levels, keeping the point at the centre of the viewport in view. */
  function changeZoom(stepCount: number) {
    const nextZoom = ZOOM_PERCENTAGES[ZOOM_PERCENTAGES.indexOf(zoom) + stepCount];
    const viewport = viewportRef.current;
    if (!nextZoom || !viewport) return;
    const { scrollLeft, scrollTop, clientWidth, clientHeight } = viewport;
    const rescale = (offset: number, size: number) =>
      ((offset + size / 2) * nextZoom) / zoom - size / 2;
    flushSync(() => setZoom(nextZoom));
    viewport.scrollTo(rescale(scrollLeft, clientWidth), rescale(scrollTop, clientHeight));
  }

  const toolbar = (
    <div className="-my-2 -mr-2 flex items-center">
      <IconButton label="Zoom out" icon={ZoomOut} onClick={() => changeZoom(-1)} />
      <output aria-label="Zoom" className="w-14 text-center font-semibold">
        {zoom}%
      </output>
      <IconButton label="Zoom in" icon={ZoomIn} onClick={() => changeZoom(1)} />
      <span className="mx-2 h-6 border-l" />
      <IconButton label="Close" icon={X} onClick={onClose} />
    </div>
  );

  return (
    <Dialog title={title} onClose={onClose} toolbar={toolbar} isFullScreen>
      <div
        ref={viewportRef}
        role="group"
        aria-label="Photo"
        tabIndex={0}
        className="relative flex min-h-0 flex-1 overflow-auto rounded-control bg-page"
      >
        <QueryView query={query} subject="the photo">
          {(blob) => (
            <BlobImage
              blob={blob}
              alt={title}
              draggable={false}
              onMouseMove={panWhileDragging}
              style={{ width: `${zoom}%`, height: `${zoom}%` }}
              className={`absolute max-w-none select-none object-contain ${zoom > 100 ? 'cursor-grab' : ''}`}
            />
          )}
        </QueryView>
      </div>
    </Dialog>
  );
}
