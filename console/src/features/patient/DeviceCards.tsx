import { useState } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { Button } from '../../components/Button';
import { Card, DetailList } from '../../components/Card';
import { TimeAgo } from '../../components/TimeAgo';
import { formatInstant } from '../../lib/format';
import { setMachine, signOutPatient } from '../../queries/patients';
import { MachineDialog } from './MachineDialog';
import { usePatient } from './PatientRoute';

export function MachineCard() {
  const { patientId, profile } = usePatient();
  const { machine, displayName } = profile;
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const action = machine ? (
    <ActionButton
      size="small"
      action={() => setMachine(patientId, null)}
      successMessage="Machine unlinked."
      confirmation={{
        title: `Unlink ${machine.machineSerial}?`,
        message: `Sessions that start from now on will not reach the record of ${displayName}. Earlier sessions stay.`,
        confirmLabel: 'Unlink machine',
        isDestructive: true,
      }}
    >
      Unlink machine
    </ActionButton>
  ) : (
    <Button size="small" onClick={() => setIsDialogOpen(true)}>
      Link machine
    </Button>
  );

  return (
    <Card title="Machine" actions={action}>
      {machine ? (
        <DetailList
          details={{
            Serial: machine.machineSerial,
            'Linked since': formatInstant(machine.since),
            'Last upload': machine.lastUploadAt ? (
              <TimeAgo instant={machine.lastUploadAt} />
            ) : (
              'None yet'
            ),
          }}
        />
      ) : (
        <p className="text-muted">
          No machine is linked. Link one to receive its nightly sessions.
        </p>
      )}
      {isDialogOpen && <MachineDialog onClose={() => setIsDialogOpen(false)} />}
    </Card>
  );
}

export function DevicesCard() {
  const { patientId, profile } = usePatient();
  const confirmation = {
    title: `Sign ${profile.displayName} out on every device?`,
    message: 'They will need a new code to sign in again. Their records are not changed.',
    confirmLabel: 'Sign out devices',
    isDestructive: true,
  };
  return (
    <Card
      title="Lost phone"
      actions={
        <ActionButton
          size="small"
          action={() => signOutPatient(patientId)}
          confirmation={confirmation}
          successMessage={`${profile.displayName} is signed out on every device.`}
        >
          Sign out devices
        </ActionButton>
      }
    >
      <p className="text-muted">If a phone is lost or stolen, sign the patient out everywhere.</p>
    </Card>
  );
}
