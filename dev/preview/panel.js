import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { PreviewPage } from './panel/PreviewPage.js';

const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: 'always' }, mutations: { networkMode: 'always' } },
});

createRoot(document.getElementById('root')).render(
  <QueryClientProvider client={queryClient}>
    <PreviewPage />
  </QueryClientProvider>,
);
