import type { ReactNode } from 'react';
import type { PagedQuery } from '../queries/usePagedQuery';
import { Button } from './Button';
import { QueryView } from './QueryView';

export interface Column<Row> {
  header: string;
  unit?: string;
  /** A nullish result is shown as a dash. */
  renderCell: (row: Row) => ReactNode;
  isNumeric?: boolean;
  isHeaderHidden?: boolean;
  className?: string;
}

interface TableProps<Row> {
  label: string;
  /** The first column holds the row headers. */
  columns: Column<Row>[];
  rows: readonly Row[];
  getRowKey: (row: Row, index: number) => string;
  getRowClassName?: (row: Row) => string;
}

function getColumnClasses<Row>({ isNumeric, className = '' }: Column<Row>): string {
  return isNumeric ? `whitespace-nowrap text-right tabular-nums ${className}` : className;
}

export function Table<Row>({ label, columns, rows, getRowKey, getRowClassName }: TableProps<Row>) {
  return (
    // Focusable, so that a table wider than the window can be scrolled by keyboard.
    <div
      role="group"
      aria-label={label}
      tabIndex={0}
      className="relative overflow-x-auto rounded-card"
    >
      <table aria-label={label} className="data-table">
        <thead>
          <tr>
            {columns.map((column) => (
              <th key={column.header} scope="col" className={getColumnClasses(column)}>
                <span className={column.isHeaderHidden ? 'sr-only' : undefined}>
                  {column.header}
                </span>
                {column.unit && <span className="block font-normal">{column.unit}</span>}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row, rowIndex) => (
            <tr key={getRowKey(row, rowIndex)} className={getRowClassName?.(row)}>
              {columns.map((column, index) => {
                const Cell = index === 0 ? 'th' : 'td';
                return (
                  <Cell
                    key={column.header}
                    scope={index === 0 ? 'row' : undefined}
                    className={getColumnClasses(column)}
                  >
                    {column.renderCell(row) ?? <span className="text-muted">–</span>}
                  </Cell>
                );
              })}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

export function LoadMoreButton<Item>({
  query,
  children,
}: {
  query: PagedQuery<Item>;
  children: string;
}) {
  if (!query.hasNextPage) return null;
  return (
    <div className="p-3 text-center">
      <Button size="small" isBusy={query.isFetchingNextPage} onClick={() => query.fetchNextPage()}>
        {children}
      </Button>
    </div>
  );
}

interface PagedTableProps<Row> extends Pick<TableProps<Row>, 'label' | 'columns'> {
  query: PagedQuery<Row>;
  empty: ReactNode;
}

export function PagedTable<Row extends { id: string }>({
  query,
  empty,
  label,
  columns,
}: PagedTableProps<Row>) {
  return (
    <div className="surface">
      <QueryView query={query} subject={`the ${label.toLowerCase()}`} empty={empty}>
        {(rows) => (
          <>
            <Table label={label} columns={columns} rows={rows} getRowKey={({ id }) => id} />
            <LoadMoreButton query={query}>Show older</LoadMoreButton>
          </>
        )}
      </QueryView>
    </div>
  );
}
