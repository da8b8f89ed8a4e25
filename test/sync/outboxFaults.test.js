import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { randomLcg } from 'd3-random';
import { listPages } from '../support/records';
import { setUpSyncScenario } from './support/syncScenario';

const WRITE_COUNT = 1000;
const SEED = 0.2026031;
const FAULT_PROBABILITY = 0.25;
const NETWORK_FAULTS = ['dropRequest', 'dropReply', 'dropReply', 'loginPage', 408, 429, 500, 503];
const CLOCK_ERRORS_MS = [-86_400_000, -3_600_000, -90_000, 0, 90_000, 3_600_000, 86_400_000];
const KINDS = ['vitals', 'exchanges', 'labs'];

const scenario = setUpSyncScenario();

const random = randomLcg(SEED);
const pickInteger = (min, max) => min + Math.floor(random() * (max - min + 1));
const pickItem = (items) => items[pickInteger(0, items.length - 1)];

/** `writeIndex` becomes the milliseconds, so that no two measurement times tie. */
function generateFields(kind, writeIndex) {
  const time = new Date(
    Date.UTC(2026, 2, pickInteger(1, 28), pickInteger(0, 23), 0, 0, writeIndex)
  ).toISOString();
  if (kind === 'vitals')
    return { takenAt: time, systolic: pickInteger(120, 200), weightKg: pickInteger(600, 640) / 10 };
  if (kind === 'labs')
    return {
      sampledOn: time.slice(0, 10),
      test: 'potassium',
      value: pickInteger(34, 57) / 10,
      unit: 'mmol/L',
    };
  return {
    startedAt: time,
    strengthPct: 1.5,
    fillMl: 2000,
    drainMl: pickInteger(1700, 2300),
    effluent: pickItem(['clear', 'clear', 'cloudy']),
  };
}

/** States the default rules independently of the product's code. */
function listExpectedAlertMetrics({ vitals, exchanges, labs }) {
  const findLatest = (records, field) =>
    records.toSorted((first, second) => first[field].localeCompare(second[field])).at(-1);
  const { systolic, weightKg } = findLatest(vitals, 'takenAt');
  const { startedAt, effluent } = findLatest(exchanges, 'startedAt');
  const { sampledOn } = findLatest(labs, 'sampledOn');
  const lastDay = exchanges.filter((exchange) =>
    exchange.startedAt.startsWith(startedAt.slice(0, 10))
  );
  const isInAlert = {
    dailyUf: lastDay.reduce((total, { drainMl, fillMl }) => total + drainMl - fillMl, 0) < 0,
    effluent: effluent === 'cloudy',
    potassium: labs.some(
      (lab) => lab.sampledOn === sampledOn && (lab.value > 5.5 || lab.value < 3.5)
    ),
    systolic: systolic > 160,
    weight: weightKg > 62,
  };
  return Object.keys(isInAlert).filter((metric) => isInAlert[metric]);
}

/** Creates, edits or deletes one record, and keeps `records` as the patient then sees them. */
function makeRandomWrite({ recordWrites, outbox }, records, writeIndex) {
  const kind = pickItem(KINDS);
  const previous = random() < 0.4 ? pickItem(records[kind]) : undefined;
  if (!previous) recordWrites.create(kind, randomUUID(), generateFields(kind, writeIndex));
  else if (random() < 0.6) recordWrites.update(kind, previous, generateFields(kind, writeIndex));
  else recordWrites.delete(kind, previous);

  const { record } = outbox.listWrites().at(-1).payload;
  records[kind] = [
    ...records[kind].filter(({ id }) => id !== record.id),
    ...(record.deleted ? [] : [record]),
  ];
}

test('1,000 mixed writes under faults end with none lost, none doubled and the right alerts', async () => {
  const { phone, proxy, patient } = scenario;
  const records = { vitals: [], exchanges: [], labs: [] };
  const expiredTokens = new Set();
  const injectedFaults = new Set();
  const randomFault = randomLcg(SEED / 2);
  proxy.chooseFault = ({ headers }) => {
    const networkFault =
      randomFault() < FAULT_PROBABILITY
        ? NETWORK_FAULTS[Math.floor(randomFault() * NETWORK_FAULTS.length)]
        : undefined;
    const fault = expiredTokens.has(headers.authorization) ? 'expiredToken' : networkFault;
    if (fault) injectedFaults.add(fault);
    return fault;
  };

  for (let writeIndex = 0; writeIndex < WRITE_COUNT; writeIndex++) {
    makeRandomWrite(phone.account, records, writeIndex);
    await sleep(pickInteger(0, 8));
    if (random() < 0.04) await phone.restart();
    if (random() < 0.04) phone.clockErrorMs = pickItem(CLOCK_ERRORS_MS);
    if (writeIndex % 100 === 50) {
      // A token expires only while idle: one that expired between a refresh and its retry would rightly sign out.
      await phone.waitForOutbox();
      expiredTokens.add(`Bearer ${phone.account.getAccessToken()}`);
    }
  }
  await phone.waitForOutbox();

  expect(injectedFaults).toEqual(new Set([...NETWORK_FAULTS, 'expiredToken']));
  const sortById = (items) =>
    items
      .map((item) => ({ ...item, updatedAt: undefined }))
      .sort((first, second) => first.id.localeCompare(second.id));
  for (const kind of KINDS) {
    expect(sortById((await listPages(patient, `/${kind}`)).flat())).toMatchObject(
      sortById(records[kind])
    );
  }
  const openAlerts = (await listPages(patient, '/alerts'))
    .flat()
    .filter(({ state }) => state === 'open');
  expect(openAlerts.map(({ metric }) => metric).sort()).toEqual(listExpectedAlertMetrics(records));
  expect(openAlerts.length).toBeGreaterThan(0);
}, 300_000);
