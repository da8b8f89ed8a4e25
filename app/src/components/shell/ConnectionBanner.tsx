import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { useTranslate } from '../../i18n/hooks';
import { CloudOffIcon, WifiOffIcon } from '../../theme/icons';
import { Badge } from '../ui';

export function ConnectionBanner() {
  const t = useTranslate();
  const status = useConnectionStatus();
  const message = status === 'connected' ? undefined : t(`connection.${status}`);
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="status" className="items-center px-2 py-1.5">
      <Badge
        tone="warning"
        icon={status === 'offline' ? WifiOffIcon : CloudOffIcon}
        label={message}
      />
    </View>
  );
}
