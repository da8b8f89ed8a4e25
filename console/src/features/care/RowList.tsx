import { Plus, Trash2 } from 'lucide-react';
import { useRef, type ReactNode } from 'react';
import { Button, IconButton } from '../../components/Button';
import { SectionError } from '../../forms/fields';

interface RowListProps {
  title: string;
  description: string;
  /** Names one row, such as "Medication". */
  rowName: string;
  rows: { id: string }[];
  error: { message?: string; root?: { message?: string } } | undefined;
  onAdd: () => void;
  onRemove: (index: number) => void;
  children: (index: number) => ReactNode;
}

/** A form section whose rows can be added and removed. */
export function RowList({
  title,
  description,
  rowName,
  rows,
  error,
  onAdd,
  onRemove,
  children,
}: RowListProps) {
  const addButtonRef = useRef<HTMLButtonElement>(null);

  function removeRow(index: number, clickCount: number) {
    // The second click of a double click would remove the row that moved up.
    if (clickCount > 1) return;
    onRemove(index);
    addButtonRef.current?.focus({ preventScroll: true });
  }

  return (
    <div className="space-y-3 border-t pt-4">
      <div>
        <h3 className="font-semibold">{title}</h3>
        <p className="text-caption text-muted">{description}</p>
      </div>
      {rows.map(({ id }, index) => (
        <div
          key={id}
          role="group"
          aria-label={`${rowName} ${index + 1}`}
          className="flex gap-2 rounded-control bg-raised/60 p-3"
        >
          <div className="min-w-0 flex-1">{children(index)}</div>
          <div className="pt-6">
            <IconButton
              label={`Remove ${rowName.toLowerCase()} ${index + 1}`}
              icon={Trash2}
              onClick={({ detail }) => removeRow(index, detail)}
            />
          </div>
        </div>
      ))}
      <SectionError message={error?.root?.message ?? error?.message} />
      <Button ref={addButtonRef} size="small" icon={Plus} onClick={onAdd}>
        Add {rowName.toLowerCase()}
      </Button>
    </div>
  );
}
