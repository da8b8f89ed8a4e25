export { createClinic } from './clinics/clinicService';
export { migrateDatabase } from './db/migrate';
export { createPool } from './db/pool';
export { createSmtpMailer, type Mail, type Mailer } from './delivery/mailer';
export { createWebhookSmsSender, type Sms, type SmsSender } from './delivery/smsSender';
export { exitWithError } from './exitWithError';
export { createLogger } from './logger';
export { startServer, type RunningServer } from './server';
export { readSettings, type Settings } from './settings';
