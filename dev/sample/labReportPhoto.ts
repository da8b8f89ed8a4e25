import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { getSharedTranslator } from '@cleartide/core';
import { CLINIC } from './clinic';
import type { LabRow } from './labHistory';

const FIRST_ROW_Y = 570;
const ROW_HEIGHT = 78;

/** Uses a child process, because the server disables the SVG decoder for this whole process. */
function convertSvgToJpeg(svg: string): Buffer {
  return execFileSync(process.execPath, ['--import', 'tsx', 'svgConverter.ts'], {
    cwd: fileURLToPath(new URL('.', import.meta.url)),
    input: svg,
  });
}

function drawRow({ test, value, unit }: LabRow, index: number): string {
  return `<g transform="translate(0 ${FIRST_ROW_Y + index * ROW_HEIGHT})">
    <text x="160">${getSharedTranslator('en')(`measure.${test}`)}</text>
    <text x="790" text-anchor="end" font-weight="bold">${value}</text>
    <text x="850">${unit}</text>
    <path d="M160 28H1040" stroke="#d6d3cb" stroke-width="2" />
  </g>`;
}

/** Draws a printed lab report that lies on a table, as a JPEG. */
export function drawLabReportPhoto(patientName: string, sampledOn: string, rows: LabRow[]) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1600">
    <rect width="1200" height="1600" fill="#7a6048" />
    <g transform="rotate(-1.2 600 800)" font-family="sans-serif" font-size="32" fill="#1f2937">
      <rect x="92" y="94" width="1040" height="1440" opacity="0.3" />
      <rect x="80" y="80" width="1040" height="1440" fill="#faf8f2" />
      <text x="160" y="210" font-size="48" font-weight="bold">${CLINIC.name}</text>
      <text x="160" y="265">Laboratory report</text>
      <text x="160" y="355">Patient: ${patientName}</text>
      <text x="160" y="405">Collected: ${sampledOn}</text>
      <g font-size="26" font-weight="bold">
        <text x="160" y="490">TEST</text>
        <text x="790" y="490" text-anchor="end">RESULT</text>
        <text x="850" y="490">UNIT</text>
      </g>
      <path d="M160 512H1040" stroke="#1f2937" stroke-width="3" />
      ${rows.map(drawRow).join('')}
      <text x="160" y="1440" font-size="26">Sample report. Not a real patient.</text>
    </g>
  </svg>`;
  return convertSvgToJpeg(svg);
}
