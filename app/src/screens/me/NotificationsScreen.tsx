import type { NoticeSettings } from '@cleartide/core';
import { NotificationsDeniedNotice } from '../../components/home/HomeNotices';
import { Callout, ListGroup, ScrollScreen, SwitchRow, useConfirm } from '../../components/ui';
import { useAccount, usePatient, useServices } from '../../hooks/contexts';
import { useExchangePlan } from '../../hooks/queries/useCareRecords';
import { useReminderSetting } from '../../hooks/useReminders';
import { useTranslate } from '../../i18n/hooks';
import { BellIcon } from '../../theme/icons';

const NOTICE_SETTINGS = ['urgentAlerts', 'otherAlerts', 'messages'] as const;

export function NotificationsScreen() {
  const t = useTranslate();
  const { platform } = useServices();
  const confirm = useConfirm();
  const { outbox } = useAccount();
  const { user, isPatient } = usePatient();
  const hasPlan = useExchangePlan().length > 0;
  const [areRemindersOn, setRemindersOn] = useReminderSetting();
  const channel = user.email ? 'email' : 'sms';
  const delivery = [
    t(platform.pushGateway ? 'notifications.withPush' : 'notifications.withoutPush'),
    t(`notifications.sentTo.${channel}`, { address: user.email ?? user.phone }),
  ];

  async function changeSetting(setting: keyof NoticeSettings, isOn: boolean) {
    const needsConfirmation = setting === 'urgentAlerts' && !isOn;
    const confirmation = {
      title: t('notifications.urgentOffTitle'),
      message: t('notifications.urgentOffMessage'),
      confirmLabel: t('notifications.turnOff'),
    };
    if (needsConfirmation && !(await confirm(confirmation))) return;
    outbox.add('settings', { notices: { [setting]: isOn } });
  }

  return (
    <ScrollScreen title={t('notifications.title')}>
      <Callout
        tone="primary"
        icon={BellIcon}
        title={t('notifications.howTitle')}
        message={delivery.join(' ')}
      />
      <ListGroup title={t(`notifications.group.${channel}`)}>
        {NOTICE_SETTINGS.map((setting) => (
          <SwitchRow
            key={setting}
            title={t(`notifications.${setting}.title`)}
            description={t(`notifications.${setting}.description`)}
            value={user.notices[setting]}
            onChange={(isOn) => changeSetting(setting, isOn)}
          />
        ))}
      </ListGroup>
      {isPatient && (
        <ListGroup title={t('notifications.group.phone')}>
          <SwitchRow
            title={t('notifications.reminders')}
            description={t(
              hasPlan ? 'notifications.remindersDescription' : 'notifications.remindersNeedPlan'
            )}
            value={areRemindersOn}
            onChange={setRemindersOn}
          />
        </ListGroup>
      )}
      <NotificationsDeniedNotice />
    </ScrollScreen>
  );
}
