import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { Context } from '../context.js';
import { createNotFoundError } from '../errors.js';
import type { Viewer } from '../modules/auth/tokens.js';
import { parseInput } from '../validation.js';
import { authorizeRequest, type Access } from './authorize.js';

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

interface RouteContract<
  RouteAccess extends Access = Access,
  Params = z.ZodObject | undefined,
  Query = z.ZodObject | undefined,
  Body = z.ZodType | undefined,
  Result = z.ZodType | undefined,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI form: `/sessions/{id}`. */
  path: string;
  summary: string;
  access: RouteAccess;
  params?: Params;
  query?: Query;
  body?: Body;
  /** Documents a multipart body, which the handler reads from `request` itself. */
  multipartBody?: z.ZodObject;
  /** Without it the route answers 204, unless the handler has written to `response`. */
  result?: Result;
  /** Documents a response that the handler streams to `response`. */
  streamsFile?: boolean;
}

interface RouteInput<RouteAccess extends Access, Params, Query, Body> {
  context: Context;
  viewer: RouteAccess extends 'visitor' ? undefined : Viewer;
  params: Parsed<Params>;
  query: Parsed<Query>;
  body: Parsed<Body>;
  request: Request;
  response: Response;
}

export interface Route extends RouteContract {
  serve(context: Context, request: Request, response: Response): Promise<void>;
}

/** Declares a route once: its schemas validate, type and document it, and strip undeclared fields. */
export function defineRoute<
  RouteAccess extends Access,
  Params extends z.ZodObject | undefined = undefined,
  Query extends z.ZodObject | undefined = undefined,
  Body extends z.ZodType | undefined = undefined,
  Result extends z.ZodType | undefined = undefined,
>({
  handle,
  ...contract
}: RouteContract<RouteAccess, Params, Query, Body, Result> & {
  handle: (
    input: RouteInput<RouteAccess, Params, Query, Body>,
  ) => Promise<Result extends z.ZodType ? z.input<Result> : void>;
}): Route {
  return {
    ...contract,
    async serve(context, request, response) {
      const viewer = await authorizeRequest(context, request, contract.access);
      const params = contract.params?.safeParse(request.params);
      if (params?.error) throw createNotFoundError();
      const input = {
        context,
        viewer,
        params: params?.data,
        query: contract.query && parseInput(contract.query, request.query),
        body: contract.body && parseInput(contract.body, request.body ?? {}),
        request,
        response,
      };
      // TypeScript cannot resolve the conditional types of RouteInput for generic schemas.
      const result = await handle(input as RouteInput<RouteAccess, Params, Query, Body>);
      if (contract.result) response.json(contract.result.parse(result));
      else if (!response.headersSent) response.status(204).end();
    },
  };
}
