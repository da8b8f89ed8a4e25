import type { ReportData } from '../../reportData';
import type { ReportFormatter } from '../../reportFormatter';
import type { PdfDocument } from '../text';

export interface SectionContext extends ReportData {
  document: PdfDocument;
  formatter: ReportFormatter;
}
