import { QueryClient } from '@tanstack/react-query';

// Screens offer Retry and show the offline state themselves, so requests never retry or pause.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always', refetchOnWindowFocus: false },
    mutations: { retry: false, networkMode: 'always' },
  },
});
