import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import type { StackParams } from './routes';

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['cleartide://'],
  // Any app can open a link, so its query never becomes a screen's parameters.
  getStateFromPath: (path, options) => getStateFromPath(path.replace(/\?.*/, ''), options),
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Records: 'records',
          Care: 'care',
          Consult: 'consult',
          Articles: 'articles',
          Me: 'me',
        },
      },
      VitalsEntry: 'vitals/new',
      ExchangeEntry: 'exchanges/new',
      LabEntry: 'labs/new',
      Alerts: 'alerts/:alertId?',
      CareRecord: 'care/:id',
      Article: 'articles/:id',
    },
  },
};
