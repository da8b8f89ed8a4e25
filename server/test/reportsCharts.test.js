import { jest } from '@jest/globals';
import PDFDocument from 'pdfkit';
import { createScales } from '../src/reports/pdf/chartAxes';
import { drawBars, drawLine } from '../src/reports/pdf/chartMarks';

const scales = createScales({ from: '2026-03-01', to: '2026-03-07' }, [-500, 500], 0);

test('a line joins consecutive days and breaks at a missed one', () => {
  const document = new PDFDocument();
  const lineTo = jest.spyOn(document, 'lineTo');
  const times = ['2026-03-01T06:00Z', '2026-03-02T23:00Z', '2026-03-04T01:00Z'];
  drawLine(
    document,
    scales,
    times.map((time, index) => ({ time, value: index })),
    'black'
  );

  // The last calls draw the dots.
  const segmentEnds = lineTo.mock.calls.slice(0, -times.length).map(([, y]) => y);
  expect(segmentEnds).toEqual([scales.y(1)]);
});

test('a bar rises or falls from zero', () => {
  const document = new PDFDocument();
  const rect = jest.spyOn(document, 'rect');
  const points = [
    { time: '2026-03-01', value: 250 },
    { time: '2026-03-03', value: -250 },
  ];
  drawBars(document, scales, points, 'black');

  expect(rect.mock.calls.map(([, top, , height]) => [top, top + height])).toEqual([
    [scales.y(250), scales.y(0)],
    [scales.y(0), scales.y(-250)],
  ]);
});
