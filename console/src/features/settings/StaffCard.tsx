import { staffInputSchema, type StaffMember } from '@cleartide/core';
import { Plus } from 'lucide-react';
import { ActionButton } from '../../components/ActionButton';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { DialogButton } from '../../components/DialogButton';
import { QueryView } from '../../components/QueryView';
import { TextField } from '../../forms/fields';
import { FormDialog } from '../../forms/Form';
import { useSubmitForm } from '../../forms/useSubmitForm';
import { addStaffMember, removeStaffMember, useStaff } from '../../queries/clinic';
import { useCurrentUser } from '../../session/sessionStore';

function AddStaffDialog({ onClose }: { onClose: () => void }) {
  const form = useSubmitForm({
    schema: staffInputSchema,
    defaultValues: { displayName: '', email: '' },
    save: addStaffMember,
    successMessage: 'Staff member added. They can sign in now.',
    onSaved: onClose,
  });
  return (
    <FormDialog
      form={form}
      title="Add a staff member"
      description="They will see every patient of this clinic and can change these settings."
      submitLabel="Add staff"
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="displayName"
        label="Name"
        hint="Patients see this name on messages and care records."
      />
      <TextField control={form.control} name="email" label="Work e-mail" type="email" />
    </FormDialog>
  );
}

function StaffRow({ staffMember: { id, displayName, email } }: { staffMember: StaffMember }) {
  const isCurrentUser = useCurrentUser()?.id === id;
  const confirmation = {
    title: `Remove ${displayName}?`,
    message: 'They are signed out at once and lose access to every patient. What they wrote stays.',
    confirmLabel: 'Remove',
    isDestructive: true,
  };
  return (
    <li className="flex items-center gap-3">
      <Avatar name={displayName} />
      <div className="min-w-0 flex-1">
        <p className="font-medium">{displayName}</p>
        <p className="text-caption text-muted">{email}</p>
      </div>
      {isCurrentUser ? (
        <Badge>You</Badge>
      ) : (
        <ActionButton
          variant="quiet"
          size="small"
          aria-label={`Remove ${displayName}`}
          action={() => removeStaffMember(id)}
          confirmation={confirmation}
          successMessage={`${displayName} was removed.`}
        >
          Remove
        </ActionButton>
      )}
    </li>
  );
}

export function StaffCard() {
  const query = useStaff();
  return (
    <Card
      title="Staff"
      description="Everyone who can sign in to this console."
      actions={
        <DialogButton
          size="small"
          icon={Plus}
          renderDialog={(onClose) => <AddStaffDialog onClose={onClose} />}
        >
          Add staff
        </DialogButton>
      }
    >
      <QueryView query={query} subject="the staff" isCompact>
        {(staff) => (
          <ul className="space-y-3">
            {staff.map((staffMember) => (
              <StaffRow key={staffMember.id} staffMember={staffMember} />
            ))}
          </ul>
        )}
      </QueryView>
    </Card>
  );
}
