import { accountRoutes } from './account/accountRoutes';
import { alertRoutes } from './alerts/alertRoutes';
import { articleRoutes } from './articles/articleRoutes';
import { auditRoutes } from './audit/auditRoutes';
import { authRoutes } from './auth/authRoutes';
import { careRoutes } from './care/careRoutes';
import { clinicRoutes } from './clinics/clinicRoutes';
import { consultRoutes, sendMessageRoute } from './consult/consultRoutes';
import { exportRoute } from './export/exportRoute';
import { familyRoutes } from './family/familyRoutes';
import { fileRoutes } from './files/fileRoutes';
import { healthRoute } from './http/healthRoute';
import type { Route } from './http/route';
import { labelRoute } from './labels/labelRoute';
import { machineRoutes } from './machines/machineRoutes';
import { patientRoutes } from './patients/patientRoutes';
import type { SocketEvents } from './realtime/connections';
import { recordRoutes } from './records/recordRoutes';
import { reportRoutes } from './reports/reportRoutes';
import { worklistRoutes } from './worklist/worklistRoutes';

/** Every API route. The Express app, the OpenAPI file and the access test are built from this list. */
export const routes: Route[] = [
  healthRoute,
  ...authRoutes,
  ...recordRoutes,
  ...alertRoutes,
  ...accountRoutes,
  exportRoute,
  ...patientRoutes,
  ...fileRoutes,
  ...familyRoutes,
  ...consultRoutes,
  ...careRoutes,
  labelRoute,
  ...articleRoutes,
  ...reportRoutes,
  ...machineRoutes,
  ...worklistRoutes,
  ...clinicRoutes,
  ...auditRoutes,
];

/** Every event that a client can emit, and the route that handles it. */
export const socketEvents: SocketEvents = { 'message:send': sendMessageRoute };
