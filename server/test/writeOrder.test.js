import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { startTestServer } from '../../test/support/testServer';

let server, clinic;

beforeAll(async () => {
  server = await startTestServer();
  clinic = await server.createClinic();
});
afterAll(() => server.close());

// Few distinct values, so that ties are frequent. The first two times are one instant.
const times = fc.constantFrom(
  '2026-03-10T07:00+08:00',
  '2026-03-09T23:00Z',
  '2026-03-10T12:00+08:00',
  '2026-03-09T22:00-08:00'
);
const FIELDS_BY_KIND = {
  vitals: {
    takenAt: times,
    pulse: fc.constant(70),
    systolic: fc.constantFrom(null, 85, 160, 180),
    weightKg: fc.constantFrom(null, 62, 62.5),
  },
  exchanges: {
    startedAt: times,
    strengthPct: fc.constant(1.5),
    fillMl: fc.constant(2000),
    drainMl: fc.constantFrom(1700, 1900, 2100, 2300),
    effluent: fc.constantFrom('clear', 'clear', 'cloudy', 'bloody'),
  },
  labs: {
    sampledOn: fc.constantFrom('2026-03-09', '2026-03-10'),
    test: fc.constant('potassium'),
    unit: fc.constant('mmol/L'),
    value: fc.constantFrom(3.1, 4.8, 5.5, 6.2),
  },
};

/** A record's versions, oldest first. `null` is a deletion. */
const histories = fc.oneof(
  ...Object.entries(FIELDS_BY_KIND).map(([kind, shape]) => {
    const changes = fc.array(fc.option(fc.record(shape), { freq: 3 }), { maxLength: 2 });
    return fc
      .tuple(fc.record(shape), changes)
      .map((versions) => ({ kind, versions: versions.flat() }));
  })
);

/** Every write of some histories, with any of them repeated, in any order. */
const scenarios = fc.array(histories, { minLength: 4, maxLength: 8 }).chain((records) => {
  const writes = records.flatMap(({ kind, versions }, recordIndex) =>
    versions.map((fields, versionIndex) => ({ kind, fields, recordIndex, versionIndex }))
  );
  return fc
    .subarray(writes)
    .map((repeats) => [...writes, ...repeats])
    .chain((allWrites) => fc.shuffledSubarray(allWrites, { minLength: allWrites.length }))
    .map((orderedWrites) => ({ records, orderedWrites }));
});

/** Applies the default rules to the last version of each record, without the product's code. */
function listExpectedMetrics(records) {
  const stored = records.flatMap(({ versions }) => versions.at(-1) ?? []);
  const getTimeMs = (record) => Date.parse(record.takenAt ?? record.startedAt ?? record.sampledOn);
  function listLatestValues(field) {
    const carriers = stored.filter((record) => record[field]);
    const latestMs = Math.max(...carriers.map(getTimeMs));
    return carriers
      .filter((record) => getTimeMs(record) === latestMs)
      .map((record) => record[field]);
  }
  const exchanges = stored.filter(({ startedAt }) => startedAt);
  const lastDay = exchanges
    .map(({ startedAt }) => startedAt.slice(0, 10))
    .sort()
    .at(-1);
  const lastDayUfMl = exchanges
    .filter(({ startedAt }) => startedAt.startsWith(lastDay))
    .reduce((sum, { fillMl, drainMl }) => sum + drainMl - fillMl, 0);

  const isInAlert = {
    dailyUf: lastDayUfMl < 0,
    effluent: listLatestValues('effluent').some((value) => value !== 'clear'),
    potassium: listLatestValues('value').some((value) => value > 5.5 || value < 3.5),
    systolic: listLatestValues('systolic').some((value) => value > 160 || value < 90),
    weight: listLatestValues('weightKg').some((value) => value > 62),
  };
  return Object.keys(isInAlert).filter((metric) => isInAlert[metric]);
}

function sendWrite(patient, id, { kind, fields, versionIndex }) {
  const updatedAt = `2026-03-11T0${versionIndex}:00Z`;
  if (!fields) return patient.request('DELETE', `/${kind}/${id}?updatedAt=${updatedAt}`);
  const [method, path] = versionIndex === 0 ? ['POST', `/${kind}`] : ['PUT', `/${kind}/${id}`];
  return patient.request(method, path, { ...fields, id, updatedAt });
}

test('any order or repetition of the same writes leaves the same metrics in alert', async () => {
  const property = fc.asyncProperty(scenarios, async ({ records, orderedWrites }) => {
    const patient = await server.createPatient(clinic);
    const ids = records.map(() => randomUUID());

    // A change that overtakes its record's creation gets 404, and is sent again at the end.
    const earlyWrites = [];
    for (const write of orderedWrites) {
      const { status } = await sendWrite(patient, ids[write.recordIndex], write);
      expect([200, 201, 404, 409]).toContain(status);
      if (status === 404) earlyWrites.push(write);
    }
    for (const write of earlyWrites) await sendWrite(patient, ids[write.recordIndex], write);

    const alerts = await patient.listItems('/alerts?limit=500');
    const metrics = alerts.filter(({ state }) => state !== 'resolved').map(({ metric }) => metric);
    expect(metrics.sort()).toEqual(listExpectedMetrics(records));
  });
  await fc.assert(property, { seed: 1, numRuns: 25 });
}, 180_000);
