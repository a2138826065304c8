/** Derives the arguments and the result of `request` from the generated `paths`. */
import type { AxiosRequestConfig } from 'axios';
import type { paths } from './schema.generated';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type PathWith<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: object } ? Path : never;
}[keyof paths];

type PathOptions<Operation> = Operation extends { parameters: { path: infer Params } }
  ? { params: Params }
  : { params?: never };

type QueryOptions<Operation> = Operation extends { parameters: infer Parameters }
  ? Pick<Parameters, 'query' & keyof Parameters>
  : never;

type BodyOptions<Operation> = Operation extends { requestBody?: never }
  ? { body?: never }
  : Operation extends { requestBody?: { content: { 'application/json': infer Body } } }
    ? { body: Body }
    : { body: FormData };

type RequestOptions<Operation> = PathOptions<Operation> &
  QueryOptions<Operation> &
  BodyOptions<Operation> &
  Pick<AxiosRequestConfig, 'headers' | 'signal' | 'timeout' | 'onUploadProgress'>;

/** The options argument can be left out when the operation requires nothing. */
export type RequestArguments<Method extends HttpMethod, Path extends keyof paths> =
  Record<never, never> extends RequestOptions<paths[Path][Method]>
    ? [options?: RequestOptions<paths[Path][Method]>]
    : [options: RequestOptions<paths[Path][Method]>];

type JsonContent<Response> = Response extends { content: { 'application/json': infer Body } }
  ? Body
  : void;

export type ResponseBody<
  Method extends HttpMethod,
  Path extends keyof paths,
> = paths[Path][Method] extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

export type RequestBody<Method extends HttpMethod, Path extends keyof paths> = BodyOptions<
  paths[Path][Method]
>['body'] & {};
