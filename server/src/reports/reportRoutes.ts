import {
  getReportFileName,
  reportQuerySchema,
  type DayRange,
  type ReportFormat,
} from '@cleartide/core';
import { defineRoute, FileReply } from '../http/route';
import { buildDownload, loadRecords, type DownloadSource } from './download';
import { renderRecordsCsv } from './recordsCsv';
import { loadReportData } from './reportData';

interface ReportDefinition {
  format: ReportFormat;
  summary: string;
  contentType: string;
  buildReport(source: DownloadSource, patientId: string, range: DayRange): Promise<Buffer>;
}

function defineReportRoute({ format, summary, contentType, buildReport }: ReportDefinition) {
  return defineRoute({
    method: 'GET',
    path: `/reports/${format}`,
    summary,
    action: 'readPatient',
    auditView: 'Report',
    query: reportQuerySchema,
    reply: contentType,
    async handle(request) {
      const { patientId, query } = request;
      const content = await buildDownload(request, (source) =>
        buildReport(source, patientId, query)
      );
      return new FileReply(content, getReportFileName(query, format));
    },
  });
}

export const reportRoutes = [
  defineReportRoute({
    format: 'pdf',
    summary: 'Download the report of a period for a clinic visit',
    contentType: 'application/pdf',
    async buildReport(source, patientId, range) {
      // pdfkit is large, so it is loaded by the first report and not at start-up.
      const { renderReportPdf } = await import('./pdf/reportPdf');
      return renderReportPdf(await loadReportData(source, patientId, range), source.formatter);
    },
  }),
  defineReportRoute({
    format: 'csv',
    summary: 'Download every record of a period for a spreadsheet',
    contentType: 'text/csv',
    buildReport: async (source, patientId, range) =>
      renderRecordsCsv(await loadRecords(source, patientId, range), source.formatter),
  }),
];
