import { findViolation, listDays, type DailyUf, type DayRange } from '@cleartide/core';
import dayjs from 'dayjs';
import { ChevronLeft, ChevronRight, TriangleAlert } from 'lucide-react';
import { useState } from 'react';
import { Link } from 'react-router';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { QueryView } from '../../components/QueryView';
import { formatCount, formatter } from '../../lib/format';
import { useDailyUf } from '../../queries/records';
import { usePatient } from '../patient/PatientRoute';
import { getRecordsPath } from './recordsPath';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const CELL_CLASSES = 'flex h-14 flex-col justify-between rounded-xl px-2 py-1.5';

/** Splits a month into Monday-first weeks. A cell outside the month is `undefined`. */
function listWeeks(range: DayRange): (string | undefined)[][] {
  const days = listDays(range);
  const leadingCellCount = (dayjs(range.from).day() + 6) % 7;
  return Array.from({ length: Math.ceil((leadingCellCount + days.length) / 7) }, (_, weekIndex) =>
    WEEKDAYS.map((_weekday, dayIndex) => days[weekIndex * 7 + dayIndex - leadingCellCount])
  );
}

/** Today's total is partial, so it is left out of the average. */
function summarizeMonth(totals: DailyUf[], range: DayRange, today: string): string {
  const fullDays = totals.filter(({ day }) => day < today);
  if (fullDays.length === 0) return 'No full day recorded in this month.';
  const elapsedDayCount = listDays(range).filter((day) => day < today).length;
  const averageMl = fullDays.reduce((sum, { ufMl }) => sum + ufMl, 0) / fullDays.length;
  return `Recorded on ${fullDays.length} of ${formatCount(elapsedDayCount, 'full day')}, averaging ${formatter.formatUf(averageMl)}.`;
}

function DayCell({ day, ufMl }: { day: string; ufMl: number | undefined }) {
  const { patientId, profile, today } = usePatient();
  const dayLabel =
    day === today ? (
      <span className="font-semibold text-primary-text">Today</span>
    ) : (
      dayjs(day).date()
    );

  if (ufMl === undefined) {
    return (
      <div
        className={`${CELL_CLASSES} text-caption text-muted ${day <= today ? 'outline-dashed outline-1 -outline-offset-1 outline-outline' : 'bg-page/40'}`}
      >
        {dayLabel}
        {day <= today && <span className="sr-only">: nothing recorded</span>}
      </div>
    );
  }
  const violation = findViolation({ metric: 'dailyUf', value: ufMl }, profile);
  return (
    <Link
      to={getRecordsPath(patientId, 'exchanges', day)}
      aria-label={`${formatter.formatDate(day)}: ${formatter.formatUf(ufMl)}${violation ? `, ${violation.rule}` : ''}`}
      className={`${CELL_CLASSES} ${violation ? 'bg-warning/15 text-warning-text hover:bg-warning/20' : 'bg-primary/10 hover:bg-primary/20'}`}
    >
      <span className="flex items-center justify-between">
        <span className="text-caption text-muted">{dayLabel}</span>
        {violation && <TriangleAlert size={13} />}
      </span>
      <span className="text-right font-semibold">{formatter.formatValue('dailyUf', ufMl)}</span>
    </Link>
  );
}

export function MonthSheet() {
  const { patientId, today } = usePatient();
  const [monthOffset, setMonthOffset] = useState(0);
  const month = dayjs(today).startOf('month').add(monthOffset, 'month');
  const range = { from: month.format('YYYY-MM-DD'), to: month.endOf('month').format('YYYY-MM-DD') };
  const monthName = month.format('MMMM YYYY');
  const query = useDailyUf(patientId, range);

  return (
    <Card
      title="Daily UF"
      description="In mL. A day without records is blank."
      actions={
        <div className="-mr-2 flex items-center">
          <IconButton
            label="Previous month"
            icon={ChevronLeft}
            onClick={() => setMonthOffset(monthOffset - 1)}
          />
          <p aria-live="polite" className="w-32 text-center font-semibold">
            {monthName}
          </p>
          <IconButton
            label="Next month"
            icon={ChevronRight}
            disabled={monthOffset === 0}
            onClick={() => setMonthOffset(monthOffset + 1)}
          />
        </div>
      }
    >
      <div className="min-h-[352px]">
        <QueryView query={query} subject="the daily UF">
          {(totals) => (
            <>
              <table aria-label={`Daily UF, ${monthName}`} className="w-full table-fixed">
                <thead>
                  <tr>
                    {WEEKDAYS.map((weekday) => (
                      <th
                        key={weekday}
                        scope="col"
                        className="px-2.5 pb-1 text-left text-caption font-medium text-muted"
                      >
                        {weekday}
                      </th>
                    ))}
                  </tr>
                </thead>
                <tbody>
                  {listWeeks(range).map((week) => (
                    <tr key={week.join()}>
                      {week.map((day, index) => (
                        <td key={index} className="p-0.5">
                          {day && (
                            <DayCell
                              day={day}
                              ufMl={totals.find((total) => total.day === day)?.ufMl}
                            />
                          )}
                        </td>
                      ))}
                    </tr>
                  ))}
                </tbody>
              </table>
              <p className="mt-3 text-caption text-muted">{summarizeMonth(totals, range, today)}</p>
            </>
          )}
        </QueryView>
      </div>
    </Card>
  );
}
