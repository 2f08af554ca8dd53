import { type AxiosInstance, type AxiosRequestConfig, type AxiosResponse, create as createAxios } from 'axios';
import { z } from 'zod';

import type { FormFile } from '@/device/files';

const REQUEST_TIMEOUT_MS = 30_000;
const UPLOAD_TIMEOUT_MS = 90_000;

const errorBodySchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

/** The server answered with its own error body. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** No response came from the server: no network, a timeout, or a captive portal or proxy answered. */
export class ConnectionError extends Error {}

export interface ApiClient {
  /** Resolves with the body parsed by `schema`; rejects with an ApiError or a ConnectionError. */
  request: <Body>(config: AxiosRequestConfig, schema: z.ZodType<Body>) => Promise<Body>;
}

export function createHttpClient(serverUrl: string): AxiosInstance {
  return createAxios({
    baseURL: `${serverUrl.replace(/\/$/, '')}/api/v1`,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: () => true,
  });
}

function parseResponse<Body>({ status, data }: AxiosResponse<unknown>, schema: z.ZodType<Body>): Body {
  if (status >= 400) {
    const error = errorBodySchema.safeParse(data).data?.error;
    throw error
      ? new ApiError(status, error.code, error.message)
      : new ConnectionError(`HTTP ${status} without an API error body`);
  }
  const body = schema.safeParse(data);
  if (!body.success) throw new ConnectionError(`HTTP ${status} with an unexpected body`);
  return body.data;
}

export function createApiClient(http: AxiosInstance, getToken?: () => string): ApiClient {
  return {
    request: async (config, schema) => {
      const token = getToken?.();
      const headers = token === undefined ? config.headers : { ...config.headers, Authorization: `Bearer ${token}` };
      const response = await http.request<unknown>({ ...config, headers }).catch((cause: unknown) => {
        throw new ConnectionError('The request received no response', { cause });
      });
      return parseResponse(response, schema);
    },
  };
}

/** Builds the request options for a multipart body. Undefined parts are omitted. */
export function createMultipartConfig(parts: Record<string, string | FormFile | undefined>): AxiosRequestConfig {
  const data = new FormData();
  for (const [name, value] of Object.entries(parts)) {
    // The DOM type of append() does not include React Native's URI descriptor.
    if (value !== undefined) data.append(name, value as string | Blob);
  }
  // Without the explicit type, axios sends a URL-encoded content type on React Native, which Android rejects.
  return { data, timeout: UPLOAD_TIMEOUT_MS, headers: { 'Content-Type': 'multipart/form-data' } };
}
