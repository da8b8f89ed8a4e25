import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { AccessFactsLoader } from './access/accessQueries';
import type { Tokens } from './auth/tokens';
import type { Mailer } from './delivery/mailer';
import type { SmsSender } from './delivery/smsSender';
import type { RateLimits } from './http/rateLimits';
import type { Publisher } from './realtime/publisher';
import type { Settings } from './settings';

/** What an entry point hands to the server. */
export interface ServerDependencies {
  settings: Settings;
  logger: Logger;
  pool: Pool;
  mailer: Mailer;
  /** Without one, sign-in and notices use e-mail only. */
  smsSender?: SmsSender;
}

export interface ServerContext extends ServerDependencies {
  tokens: Tokens;
  accessFacts: AccessFactsLoader;
  rateLimits: RateLimits;
  publisher: Publisher;
}
