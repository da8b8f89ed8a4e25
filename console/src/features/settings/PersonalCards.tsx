import { useState } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card, DetailList } from '../../components/Card';
import { getNotificationPermission } from '../../live/desktopNotifications';
import { signOutOtherDevices } from '../../queries/clinic';
import { useCurrentUser } from '../../session/sessionStore';

export function NotificationsCard() {
  const [permission, setPermission] = useState(getNotificationPermission);
  const actionsByPermission = {
    default: (
      <Button size="small" onClick={() => Notification.requestPermission().then(setPermission)}>
        Turn on
      </Button>
    ),
    granted: <Badge tone="good">On</Badge>,
    denied: <Badge>Blocked</Badge>,
  };
  return (
    <Card title="Desktop notifications" actions={actionsByPermission[permission]}>
      <p className="text-muted">
        While you work in another window, this computer can tell you of an urgent alert, or that you
        are about to be signed out. No names are shown.
        {permission !== 'default' && ' Change this in your browser’s site settings.'}
      </p>
    </Card>
  );
}

export function AccountCard() {
  const user = useCurrentUser();
  return (
    <Card
      title="Your account"
      actions={
        <ActionButton
          size="small"
          action={signOutOtherDevices}
          successMessage="You are signed out everywhere else."
        >
          Sign out other devices
        </ActionButton>
      }
    >
      <DetailList details={{ Name: user?.displayName, 'E-mail': user?.email }} />
    </Card>
  );
}
