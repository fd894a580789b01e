import './shell/configure-zod';
import './styles/base.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { createBrowserRouter } from 'react-router';
import { RouterProvider } from 'react-router/dom';
import { queryClient } from './api/query-client';
import { ToastProvider } from './components/feedback/Toast';
import { ROUTES } from './shell/routes';
import { ThemeVariables } from './styles/ThemeVariables';

const root = document.getElementById('root');
if (!root) throw new Error('index.html has no root element.');

createRoot(root).render(
  <StrictMode>
    <ThemeVariables />
    <QueryClientProvider client={queryClient}>
      <ToastProvider>
        <RouterProvider router={createBrowserRouter(ROUTES)} />
      </ToastProvider>
    </QueryClientProvider>
  </StrictMode>,
);
