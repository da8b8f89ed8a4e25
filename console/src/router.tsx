import { createBrowserRouter } from 'react-router';
import { PatientsPage } from './features/worklist/PatientsPage';
import { WorklistPage } from './features/worklist/WorklistPage';
import { CrashPage, NotFoundPage } from './shell/ErrorPages';
import { Shell } from './shell/Shell';

const pageRoutes = [
  { index: true, element: <WorklistPage /> },
  { path: 'patients', element: <PatientsPage /> },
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
