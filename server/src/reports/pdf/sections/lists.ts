import {
  describeAlert,
  extractReadings,
  findViolation,
  getLocalDay,
  type Alert,
} from '@cleartide/core';
import { layoutHeading, layoutParagraph, type Block } from '../blocks';
import { layoutTable, styleDetail, styleValue, type Cell } from '../table';
import { TEXT_STYLES } from '../theme';
import type { SectionContext } from './sectionContext';

export function* layoutNotes({ document, records, formatter }: SectionContext): Generator<Block> {
  const { translateReport, formatDateTime } = formatter;
  const sessions = records.exchanges.filter(({ notes }) => notes).reverse();
  if (sessions.length === 0) return;
  const columns = [
    { title: translateReport('column.date'), width: 21 },
    { title: translateReport('column.notes'), width: 79 },
  ];
  yield* layoutHeading(document, translateReport('column.notes'));
  yield* layoutTable(document, columns, sessions, ({ startedAt, notes }) => [
    formatDateTime(startedAt),
    notes ?? '',
  ]);
}

export function* layoutLabs(context: SectionContext): Generator<Block> {
  const { document, records, profile, formatter } = context;
  const { translateReport } = formatter;
  yield* layoutHeading(document, translateReport('labs.title'));
  if (records.labs.length === 0) {
    yield* layoutParagraph(document, translateReport('labs.empty'), TEXT_STYLES.mutedBody);
    return;
  }
  const columns = [
    { title: translateReport('column.date'), width: 21 },
    { title: translateReport('column.test'), width: 33 },
    { title: translateReport('column.value'), width: 46 },
  ];
  const labs = records.labs.toSorted(
    (first, second) =>
      first.sampledOn.localeCompare(second.sampledOn) || first.test.localeCompare(second.test)
  );
  yield* layoutTable(document, columns, labs, (lab) => [
    formatter.formatDate(lab.sampledOn),
    formatter.formatLabName(lab.test),
    [
      styleValue(
        formatter.formatLabValue(lab),
        extractReadings(lab).some((reading) => findViolation(reading, profile))
      ),
    ],
  ]);
}

function buildAlertRow({ createdAt, formatter }: SectionContext, alert: Alert): Cell[] {
  const { translate, translateReport } = formatter;
  const { title, value, rule } = describeAlert(alert, getLocalDay(createdAt), formatter);
  const description = alert.urgent
    ? [
        styleValue(
          translateReport('labelledValue', { label: translate('alert.urgent'), value: title }),
          true
        ),
      ]
    : [styleValue(title), styleDetail(rule)];
  const state = [styleValue(translate(`alertState.${alert.state}`), alert.state !== 'resolved')];
  if (alert.retracted) state.push(styleDetail(translateReport('alerts.retracted')));
  else if (alert.resolution) state.push(styleDetail(translate(`resolution.${alert.resolution}`)));
  return [formatter.formatDateTime(alert.measuredAt), description, value ?? '', state];
}

export function* layoutAlerts(context: SectionContext): Generator<Block> {
  const { document, alerts } = context;
  const { translateReport } = context.formatter;
  yield* layoutHeading(document, translateReport('alerts.title'));
  if (alerts.length === 0) {
    yield* layoutParagraph(document, translateReport('alerts.empty'), TEXT_STYLES.mutedBody);
    return;
  }
  const columns = [
    { title: translateReport('column.date'), width: 21 },
    { title: translateReport('column.alert'), width: 33 },
    { title: translateReport('column.value'), width: 14 },
    { title: translateReport('column.state'), width: 32 },
  ];
  yield* layoutTable(document, columns, alerts, (alert) => buildAlertRow(context, alert));
}
