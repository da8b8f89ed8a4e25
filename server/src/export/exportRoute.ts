import { defineRoute, FileReply } from '../http/route';
import { buildDownload } from '../reports/download';
import { buildExportArchive } from './exportArchive';

export const exportRoute = defineRoute({
  method: 'GET',
  path: '/me/export',
  summary: "Download all of the caller's own data",
  action: 'manageOwnData',
  reply: 'application/zip',
  handle: async (request) =>
    new FileReply(await buildDownload(request, buildExportArchive), 'cleartide-export.zip'),
});
