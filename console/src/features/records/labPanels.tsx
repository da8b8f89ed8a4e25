import { isLabTest, LAB_TESTS, type LabResult } from '@cleartide/core';
import type { Column } from '../../components/Table';
import { formatter, joinDetails } from '../../lib/format';
import { PhotoButton } from '../photos/PhotoButtons';
import { ReadingValue } from './ReadingValue';

/** The results of one sample date. `id` is that date. */
interface LabPanel {
  id: string;
  results: LabResult[];
}

function getTestOrder({ test }: LabResult): number {
  return isLabTest(test) ? LAB_TESTS.indexOf(test) : LAB_TESTS.length;
}

export function groupLabPanels(labs: LabResult[]): LabPanel[] {
  const orderedLabs = labs.toSorted((first, second) => getTestOrder(first) - getTestOrder(second));
  const sampleDates = new Set(labs.map(({ sampledOn }) => sampledOn));
  return [...sampleDates].map((id) => ({
    id,
    results: orderedLabs.filter(({ sampledOn }) => sampledOn === id),
  }));
}

function renderResults({ results }: LabPanel) {
  return (
    <dl className="grid grid-cols-[repeat(auto-fill,minmax(110px,1fr))] xl:grid-cols-5 gap-x-4 gap-y-2.5 pb-1">
      {results.map((lab) => (
        <div key={lab.id} className="user-text">
          <dt className="text-caption text-muted">
            {joinDetails(
              formatter.formatLabName(lab.test),
              !isLabTest(lab.test) && 'not monitored'
            )}
          </dt>
          <dd className="font-medium">
            <ReadingValue record={lab} metric={lab.test} text={formatter.formatLabValue(lab)} />
          </dd>
        </div>
      ))}
    </dl>
  );
}

function renderPhotos({ id, results }: LabPanel) {
  const fileIds = new Set(results.flatMap(({ photoFileId }) => photoFileId ?? []));
  if (fileIds.size === 0) return null;
  return (
    <div className="flex flex-col items-start gap-2">
      {[...fileIds].map((fileId) => (
        <PhotoButton
          key={fileId}
          fileId={fileId}
          title={`Lab report of ${formatter.formatDate(id)}`}
        />
      ))}
    </div>
  );
}

export const LAB_PANEL_COLUMNS: Column<LabPanel>[] = [
  {
    header: 'Sampled',
    className: 'w-36 align-top',
    renderCell: ({ id }) => formatter.formatDate(id),
  },
  { header: 'Results', renderCell: renderResults },
  { header: 'Lab report', className: 'w-40 align-top', renderCell: renderPhotos },
];
