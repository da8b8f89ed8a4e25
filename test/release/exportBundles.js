import { exportExpoProject } from '../../dev/expoExport';
import { IS_BYTECODE_SUPPORTED, PLATFORMS, SERVER_URL } from './releaseSettings';

exportExpoProject(
  'app',
  [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(IS_BYTECODE_SUPPORTED ? [] : ['--no-bytecode']),
    '--source-maps',
  ],
  { EXPO_PUBLIC_API_URL: SERVER_URL }
);
