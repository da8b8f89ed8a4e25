import { getLabelQuery, type DrugLabel, type Medication } from '@cleartide/core';
import { X } from 'lucide-react';
import { useState } from 'react';
import { IconButton } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { formatter } from '../../lib/format';
import { useDebouncedValue } from '../../lib/useDebouncedValue';
import { useDrugLabel } from '../../queries/careRecords';

function formatLabelName({ genericName, route }: DrugLabel): string {
  return `${genericName} (${route})`.toLowerCase();
}

function LabelDialog({ label, onClose }: { label: DrugLabel; onClose: () => void }) {
  return (
    <Dialog
      title={`Label: ${formatLabelName(label)}`}
      onClose={onClose}
      toolbar={<IconButton label="Close" icon={X} onClick={onClose} />}
    >
      <p className="text-muted">
        US label of {formatter.formatDate(label.effectiveDate)}. The patient can read these
        sections.
      </p>
      <div className="divide-y">
        {label.sections.map(({ key, text }) => (
          <details key={key}>
            <summary
              className={`cursor-pointer py-2.5 font-semibold ${key === 'boxed_warning' ? 'text-urgent-text' : ''}`}
            >
              {formatter.translate(`labelSection.${key}`)}
            </summary>
            <p className="user-text pb-3">{text}</p>
          </details>
        ))}
      </div>
    </Dialog>
  );
}

/** Names the label that the app opens for `medication`. */
export function LabelPreview({ medication }: { medication: Medication }) {
  const { name, route } = getLabelQuery({
    ...medication,
    genericName: medication.genericName.trim(),
  });
  const debouncedName = useDebouncedValue(name);
  const debouncedRoute = useDebouncedValue(route);
  const {
    data: label,
    isError,
    refetch,
  } = useDrugLabel({ name: debouncedName.trim(), route: debouncedRoute || null });
  const [isOpen, setIsOpen] = useState(false);

  if (!name.trim()) return <span className="text-muted">Type a name to look up its label</span>;
  if (isError)
    return (
      <button type="button" className="link text-left" onClick={() => refetch()}>
        Could not check. Try again
      </button>
    );
  if (label === undefined || name !== debouncedName || route !== debouncedRoute)
    return <span className="text-muted">Checking…</span>;
  if (label === null)
    return <span className="text-muted">{formatter.translate('error.label_unavailable')}</span>;
  return (
    <>
      <button
        type="button"
        className="link text-left first-letter:uppercase"
        onClick={() => setIsOpen(true)}
      >
        {formatLabelName(label)}
      </button>
      {isOpen && <LabelDialog label={label} onClose={() => setIsOpen(false)} />}
    </>
  );
}
