import { BackgroundTasks } from '../components/shell/BackgroundTasks';
import { ConnectionBanner } from '../components/shell/ConnectionBanner';
import { FamilyLinkedBanner, NewAlertBanner } from '../components/shell/EventBanner';
import { usePatient } from '../hooks/contexts';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { ArticleScreen } from '../screens/articles/ArticleScreen';
import { CareRecordScreen } from '../screens/care/CareRecordScreen';
import { DrugInfoScreen } from '../screens/care/DrugInfoScreen';
import { ExchangeEntryScreen } from '../screens/entry/ExchangeEntryScreen';
import { LabEntryScreen } from '../screens/entry/LabEntryScreen';
import { VitalsEntryScreen } from '../screens/entry/VitalsEntryScreen';
import { EditProfileScreen } from '../screens/me/EditProfileScreen';
import { FamilyScreen } from '../screens/me/FamilyScreen';
import { NotificationsScreen } from '../screens/me/NotificationsScreen';
import { ReportScreen } from '../screens/me/ReportScreen';
import { UnitsScreen } from '../screens/me/UnitsScreen';
import { UnsentScreen } from '../screens/me/UnsentScreen';
import { YourDataScreen } from '../screens/me/YourDataScreen';
import { RecordDetailScreen } from '../screens/records/RecordDetailScreen';
import { AppStack, Stack } from './AppStack';
import { linking } from './linking';
import { MainTabs } from './MainTabs';

/** A form for another record is a new screen, so a tapped reminder never takes over an open edit. */
const getEntryId = ({ params }: { params?: { id: string } }) => params?.id ?? 'new';

export function MainStack() {
  const { isPatient } = usePatient();
  const header = (
    <>
      <BackgroundTasks />
      <ConnectionBanner />
      <NewAlertBanner />
      {isPatient && <FamilyLinkedBanner />}
    </>
  );
  return (
    <AppStack linking={linking} header={header}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="RecordDetail" component={RecordDetailScreen} />
      <Stack.Screen name="Alerts" component={AlertsScreen} />
      <Stack.Screen name="CareRecord" component={CareRecordScreen} />
      <Stack.Screen name="DrugInfo" component={DrugInfoScreen} />
      <Stack.Screen name="Article" component={ArticleScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="Units" component={UnitsScreen} />
      <Stack.Screen name="Report" component={ReportScreen} />
      <Stack.Screen name="YourData" component={YourDataScreen} />
      <Stack.Screen name="Unsent" component={UnsentScreen} />
      {isPatient && (
        <Stack.Group>
          <Stack.Screen name="VitalsEntry" component={VitalsEntryScreen} getId={getEntryId} />
          <Stack.Screen name="ExchangeEntry" component={ExchangeEntryScreen} getId={getEntryId} />
          <Stack.Screen name="LabEntry" component={LabEntryScreen} getId={getEntryId} />
          <Stack.Screen name="Family" component={FamilyScreen} />
        </Stack.Group>
      )}
    </AppStack>
  );
}
