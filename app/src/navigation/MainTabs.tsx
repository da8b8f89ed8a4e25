import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ArticlesScreen } from '../screens/articles/ArticlesScreen';
import { CareScreen } from '../screens/care/CareScreen';
import { ConsultScreen } from '../screens/consult/ConsultScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MeScreen } from '../screens/me/MeScreen';
import { RecordsScreen } from '../screens/records/RecordsScreen';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export function MainTabs() {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Records" component={RecordsScreen} />
      <Tabs.Screen name="Care" component={CareScreen} />
      <Tabs.Screen name="Consult" component={ConsultScreen} />
      <Tabs.Screen name="Articles" component={ArticlesScreen} />
      <Tabs.Screen name="Me" component={MeScreen} />
    </Tabs.Navigator>
  );
}
