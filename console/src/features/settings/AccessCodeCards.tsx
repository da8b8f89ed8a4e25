import { Copy } from 'lucide-react';
import { useState } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { replaceIngestKey, replaceJoinCode } from '../../queries/clinic';

const JOIN_CODE_CONFIRMATION = {
  title: 'Replace the join code?',
  message:
    'The current code stops working at once. Patients who have already joined are not affected.',
  confirmLabel: 'Replace code',
};

const INGEST_KEY_CONFIRMATION = {
  title: 'Replace the ingest key?',
  message: 'Every machine upload is refused until your machine vendor has the new key.',
  confirmLabel: 'Replace key',
  isDestructive: true,
};

function CopyableCode({ code, className }: { code: string; className: string }) {
  return (
    <div className="flex items-center justify-between gap-3 rounded-control bg-page px-4 py-3">
      <code className={`user-text select-all ${className}`}>{code}</code>
      {/* The clipboard API exists only in a secure context. */}
      {window.isSecureContext && (
        <ActionButton
          variant="quiet"
          size="small"
          icon={Copy}
          action={() => navigator.clipboard.writeText(code)}
          successMessage="Copied."
        >
          Copy
        </ActionButton>
      )}
    </div>
  );
}

export function JoinCodeCard({ joinCode }: { joinCode: string }) {
  return (
    <Card
      title="Join code"
      description="A new patient types this into the app."
      actions={
        <ActionButton
          size="small"
          action={replaceJoinCode}
          confirmation={JOIN_CODE_CONFIRMATION}
          successMessage="Join code replaced."
        >
          Replace code
        </ActionButton>
      }
    >
      <CopyableCode code={joinCode} className="font-sans text-title font-bold tracking-[0.2em]" />
    </Card>
  );
}

export function IngestKeyCard() {
  const [ingestKey, setIngestKey] = useState<string>();
  const replaceKey = async () => setIngestKey((await replaceIngestKey()).ingestKey);
  const replaceButton = (
    <ActionButton
      size="small"
      action={replaceKey}
      confirmation={INGEST_KEY_CONFIRMATION}
      successMessage="Ingest key replaced."
    >
      Replace key
    </ActionButton>
  );

  return (
    <Card
      title="Ingest key"
      description="For your machine vendor’s uploads."
      actions={replaceButton}
    >
      {ingestKey ? (
        <div className="space-y-3">
          <CopyableCode code={ingestKey} className="text-caption" />
          <Notice tone="warning">
            Copy it now. It will not be shown again once you leave this page.
          </Notice>
        </div>
      ) : (
        <p className="text-muted">
          A key is shown only once. If it is lost or has leaked, replace it.
        </p>
      )}
    </Card>
  );
}
