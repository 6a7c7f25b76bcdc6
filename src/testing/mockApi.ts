import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { apiClient } from '@/http/client';

interface MockResponse {
  status?: number;
  data?: unknown;
}

type MockHandler = (request: InternalAxiosRequestConfig) => MockResponse | Promise<MockResponse>;

/** Answers the app's requests by path. A path without a handler fails as a network error. */
export function mockApi(handlers: Record<string, MockHandler>): void {
  apiClient.defaults.adapter = async (config) => {
    const handler = handlers[config.url ?? ''];
    if (!handler) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const { status = 200, data } = await handler(config);
    const response = { status, data, statusText: '', headers: {}, config };
    if (status >= 400) throw new AxiosError(`Status ${status}`, undefined, config, null, response);
    return response;
  };
}
