import { lazy } from 'react';
import { createBrowserRouter } from 'react-router';
import { AlertsTab } from './features/alerts/AlertsTab';
import { ArticlesPage } from './features/articles/ArticlesPage';
import { AuditPage, AuditTab } from './features/audit/AuditPage';
import { CareRecordsTab } from './features/care/CareRecordsTab';
import { NewCareRecordTab } from './features/care/NewCareRecordTab';
import { InboxConversation, NoConversation } from './features/inbox/InboxConversation';
import { InboxPage } from './features/inbox/InboxPage';
import { MessagesTab } from './features/inbox/MessagesTab';
import { LimitsTab } from './features/limits/LimitsTab';
import { OverviewTab } from './features/patient/OverviewTab';
import { PatientPage } from './features/patient/PatientPage';
import { PatientRoute } from './features/patient/PatientRoute';
import { RecordsTab } from './features/records/RecordsTab';
import { SettingsPage } from './features/settings/SettingsPage';
import { PatientsPage } from './features/worklist/PatientsPage';
import { WorklistPage } from './features/worklist/WorklistPage';
import { CrashPage, NotFoundPage } from './shell/ErrorPages';
import { Shell } from './shell/Shell';

// The chart and editor libraries are large, so each loads with the one page that uses it.
const TrendsTab = lazy(() => import('./features/trends/TrendsTab'));
const ArticleEditorPage = lazy(() => import('./features/articles/ArticleEditorPage'));

const patientTabRoutes = [
  { index: true, element: <OverviewTab /> },
  { path: 'trends', element: <TrendsTab /> },
  { path: 'records', element: <RecordsTab /> },
  { path: 'alerts', element: <AlertsTab /> },
  { path: 'care', element: <CareRecordsTab /> },
  { path: 'care/new', element: <NewCareRecordTab /> },
  { path: 'messages', element: <MessagesTab /> },
  { path: 'limits', element: <LimitsTab /> },
  { path: 'audit', element: <AuditTab /> },
];

const pageRoutes = [
  { index: true, element: <WorklistPage /> },
  { path: 'patients', element: <PatientsPage /> },
  {
    path: 'patients/:patientId',
    element: (
      <PatientRoute>
        <PatientPage />
      </PatientRoute>
    ),
    children: patientTabRoutes,
  },
  {
    path: 'inbox',
    element: <InboxPage />,
    children: [
      { index: true, element: <NoConversation /> },
      {
        path: ':patientId',
        element: (
          <PatientRoute>
            <InboxConversation />
          </PatientRoute>
        ),
      },
    ],
  },
  { path: 'articles', element: <ArticlesPage /> },
  { path: 'articles/new', element: <ArticleEditorPage /> },
  { path: 'articles/:articleId', element: <ArticleEditorPage /> },
  { path: 'audit', element: <AuditPage /> },
  { path: 'settings', element: <SettingsPage /> },
  { path: '*', element: <NotFoundPage /> },
];

export const router = createBrowserRouter(
  [
    {
      element: <Shell />,
      errorElement: <CrashPage />,
      children: [{ errorElement: <CrashPage />, children: pageRoutes }],
    },
  ],
  { basename: import.meta.env.BASE_URL }
);
