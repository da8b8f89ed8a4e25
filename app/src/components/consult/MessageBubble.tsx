import { View } from 'react-native';
import type { ThreadMessage } from '../../hooks/queries/useMessages';
import { useTranslate } from '../../i18n/hooks';
import { CheckCheckIcon, CheckIcon, CircleAlertIcon, ClockIcon } from '../../theme/icons';
import { TONES } from '../../theme/tones';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { Row, Text } from '../ui';

const STATE_MARKS = {
  queued: { icon: ClockIcon, tone: 'warning' },
  rejected: { icon: CircleAlertIcon, tone: 'urgent' },
  sent: { icon: CheckIcon, tone: 'muted' },
  read: { icon: CheckCheckIcon, tone: 'primary' },
} as const;

const ROLE_TONES = { clinician: 'good', family: 'accent', patient: 'primary' } as const;

export function MessageBubble({
  message,
  time,
  isOwn,
}: {
  message: ThreadMessage;
  time: string;
  isOwn: boolean;
}) {
  const t = useTranslate();
  const { senderName, senderRole, text, photo, state } = message;
  const { icon: StateIcon, tone: stateTone } = STATE_MARKS[state];
  const sender = [isOwn ? t('consult.you') : senderName, t(`consult.role.${senderRole}`)]
    .filter(Boolean)
    .join(' · ');
  return (
    <View className={`gap-1 ${isOwn ? 'items-end' : 'items-start'}`}>
      <Text variant="badge" tone={ROLE_TONES[senderRole]}>
        {sender}
      </Text>
      <View
        className={`max-w-[86%] rounded-bubble p-1 ${isOwn ? 'rounded-br bg-primary' : 'rounded-bl bg-raised'}`}
      >
        {photo && <PhotoThumbnail key={message.id} source={photo} label={t('consult.photo')} />}
        {text !== null && (
          <Text
            selectable
            variant={isOwn ? 'label' : 'body'}
            tone={isOwn ? 'inverse' : 'neutral'}
            className="px-2.5 py-1.5"
          >
            {text}
          </Text>
        )}
      </View>
      <Row>
        <Text variant="caption" tone="muted">
          {time}
        </Text>
        {senderRole !== 'clinician' && (
          <View className="flex-row items-center gap-1">
            <StateIcon size={14} color={TONES[stateTone].color} />
            <Text variant="caption" tone={stateTone}>
              {t(`consult.state.${state}`)}
            </Text>
          </View>
        )}
      </Row>
    </View>
  );
}
