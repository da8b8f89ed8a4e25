import { SignOutButton } from '../../components/me/SignOutButton';
import {
  Callout,
  IconTile,
  ListGroup,
  ListRow,
  ScreenIntro,
  ScrollScreen,
} from '../../components/ui';
import { useUser } from '../../hooks/queries/useUser';
import { useTranslate } from '../../i18n/hooks';
import type { ScreenProps } from '../../navigation/routes';
import { DropletIcon, UserIcon, UsersIcon } from '../../theme/icons';

/** The role is stored by the next screen's save, so a wrong tap here can be taken back. */
export function RoleScreen({ navigation }: ScreenProps<'Role'>) {
  const t = useTranslate();
  const { role } = useUser();
  return (
    <ScrollScreen>
      <ScreenIntro
        picture={<IconTile icon={UserIcon} isLarge />}
        title={t('role.title')}
        message={t('role.message')}
      />
      {role === 'clinician' ? (
        <Callout tone="warning" message={t('role.staffAccount')} />
      ) : (
        <ListGroup>
          <ListRow
            icon={DropletIcon}
            title={t('role.patient')}
            description={t('role.patientDescription')}
            onPress={() => navigation.navigate('ProfileSetup')}
          />
          <ListRow
            icon={UsersIcon}
            tone="accent"
            title={t('role.family')}
            description={t('role.familyDescription')}
            onPress={() => navigation.navigate('LinkPatient')}
          />
        </ListGroup>
      )}
      <SignOutButton variant="link" />
    </ScrollScreen>
  );
}
