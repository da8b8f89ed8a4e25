import { computePlanProgress, findCurrentPrescription, suggestBag } from '@cleartide/core';
import { buildSession } from './builders';

const PLAN = [
  { time: '07:00', strengthPct: 1.5, fillMl: 2000 },
  { time: '12:00', strengthPct: 2.5, fillMl: 2100 },
  { time: '17:00', strengthPct: 4.25, fillMl: 2200 },
  { time: '22:00', strengthPct: 7.5, fillMl: 1500 },
];

const buildMarchSession = (day, clockTime, fields) =>
  buildSession(`2026-03-${day}T${clockTime}+08:00`, fields);

describe('plan progress', () => {
  function getProgress(clockTimes, fields) {
    const sessions = clockTimes.map((time) => buildMarchSession(10, time, fields)).reverse();
    return computePlanProgress(PLAN, sessions, '2026-03-10');
  }

  test.each([
    [[], 0, '07:00'],
    [['07:10'], 1, '12:00'],
    [['06:30', '09:20'], 2, '17:00'],
    [['07:00', '17:05'], 2, '22:00'],
    [['07:00', '12:00', '13:15'], 2, '17:00'],
    [['07:00', '12:00', '17:00', '22:00'], 4, undefined],
    [['10:00', '15:00', '19:40', '23:00'], 4, undefined],
    [['06:00', '10:00', '14:00', '18:00', '22:00'], 4, undefined],
  ])('after exchanges at %j, %d are done and the next is at %s', (times, doneCount, nextTime) => {
    const progress = getProgress(times);
    expect([progress.doneCount, progress.next?.time]).toEqual([doneCount, nextTime]);
  });

  test('shows which exchange was missed', () => {
    const { exchanges } = getProgress(['07:00', '17:05']);
    expect(exchanges.map(({ done }) => done)).toEqual([true, false, true, false]);
  });

  test("does not count the previous day's last exchange, done after midnight", () => {
    expect(getProgress(['00:30']).doneCount).toBe(0);
  });

  test('does not count a machine session', () => {
    expect(getProgress(['22:00'], { source: 'machine' }).doneCount).toBe(0);
  });

  test("does not count another day's exchanges", () => {
    const sessions = [buildMarchSession(12, '07:00'), buildMarchSession(10, '22:00')];
    expect(computePlanProgress(PLAN, sessions, '2026-03-11').doneCount).toBe(0);
  });

  test('counts an exchange just before midnight for one planned at midnight', () => {
    const plan = [{ ...PLAN[0], time: '00:00' }, PLAN[1]];
    const sessions = [buildMarchSession(10, '23:50')];
    expect(computePlanProgress(plan, sessions, '2026-03-11').next.time).toBe('12:00');
  });

  test('is empty without a plan', () => {
    const progress = computePlanProgress([], [buildMarchSession(10, '07:00')], '2026-03-10');
    expect(progress).toEqual({ exchanges: [], doneCount: 0, next: undefined });
  });
});

describe('the suggested bag', () => {
  test.each([
    ['07:10', 7.5, 1500],
    ['11:30', 1.5, 2000],
    ['17:00', 2.5, 2100],
    ['00:30', 4.25, 2200],
  ])('at %s is the one that went in at the previous exchange', (time, strengthPct, fillMl) => {
    expect(suggestBag(PLAN, [], time)).toEqual({ strengthPct, fillMl, origin: 'prescription' });
  });

  test('without a plan is the most frequent one at that time of day', () => {
    const sessions = [
      buildMarchSession(13, '12:00', { strengthPct: 1.5 }),
      buildMarchSession(13, '07:00', { strengthPct: 4.25 }),
      buildMarchSession(12, '07:30', { strengthPct: 2.5 }),
      buildMarchSession(11, '06:45', { strengthPct: 2.5 }),
    ];
    expect(suggestBag([], sessions, '07:05')).toMatchObject({ strengthPct: 2.5, origin: 'habit' });
  });

  test('without a habit at that time is the last one entered', () => {
    const sessions = [buildMarchSession(13, '07:00', { fillMl: 1800 })];
    expect(suggestBag([], sessions, '17:00').fillMl).toBe(1800);
  });

  test('never comes from a machine session', () => {
    const sessions = [buildMarchSession(13, '22:00', { source: 'machine', fillMl: 10_000 })];
    expect(suggestBag([], sessions, '22:00')).toBeUndefined();
  });
});

test('the current prescription is the newest that is not withdrawn', () => {
  const careRecords = [
    { type: 'advice', withdrawnAt: null },
    { type: 'prescription', withdrawnAt: '2026-03-10T07:00Z' },
    { type: 'prescription', withdrawnAt: null },
    { type: 'prescription', withdrawnAt: null },
  ];
  expect(findCurrentPrescription(careRecords)).toBe(careRecords[2]);
});
