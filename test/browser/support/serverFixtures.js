import { test as base } from '@playwright/test';
import { startTestServer } from '../../support/testServer';

/** Gives each worker a real server and database, and each test its own clinic. */
export const test = base.extend({
  serverEnvironment: [{}, { scope: 'worker', option: true }],

  server: [
    async ({ serverEnvironment }, use) => {
      const server = await startTestServer({ environment: serverEnvironment });
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  clinic: async ({ server }, use) => use(await server.createClinic()),
  patient: async ({ server, clinic }, use) => use(await server.createPatient(clinic)),
});
