import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { ApiError } from './ApiError';
import type { HttpMethod, PathWith, RequestArguments, ResponseBody } from './requestTypes';
import type { Schemas } from './types';

/**
 * Calls one operation of server/openapi.json and returns its response body. Rejects with ApiError.
 *
 * @example request('get', '/threads/{id}/messages', { params: { id }, query: { cursor }, signal })
 */
export type RequestFunction = <Method extends HttpMethod, Path extends PathWith<Method>>(
  method: Method,
  path: Path,
  ...options: RequestArguments<Method, Path>
) => Promise<ResponseBody<Method, Path>>;

interface UntypedOptions extends Pick<AxiosRequestConfig, 'signal'> {
  params?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

export function createRequest(httpClient: AxiosInstance): RequestFunction {
  return async (method: HttpMethod, path: string, ...[options]: unknown[]) => {
    const { params = {}, query, body, ...transportOptions } = (options ?? {}) as UntypedOptions;
    try {
      const response = await httpClient.request<never>({
        ...transportOptions,
        method,
        url: path.replace(/\{(\w+)\}/g, (_, name: string) => encodeURIComponent(`${params[name]}`)),
        params: query,
        data: body,
      });
      return response.data;
    } catch (cause) {
      throw toApiError(cause, `${method.toUpperCase()} ${path}`);
    }
  };
}

function toApiError(cause: unknown, operation: string): ApiError {
  if (axios.isCancel(cause)) return new ApiError('cancelled', `${operation} was cancelled`);
  if (!axios.isAxiosError<unknown>(cause)) throw cause;
  if (!cause.response) return new ApiError('unreachable', `${operation} failed: ${cause.message}`);

  const { status, data } = cause.response;
  return isErrorBody(data)
    ? new ApiError(data.code, data.message, status, data)
    : new ApiError('unexpected_response', `${operation} answered ${status} without a code`, status);
}

function isErrorBody(body: unknown): body is Schemas['ErrorBody'] {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}
