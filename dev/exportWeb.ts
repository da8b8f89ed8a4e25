import { exportExpoProject } from './expoExport';

exportExpoProject('dev', ['--platform', 'web']);
