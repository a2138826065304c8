export interface ApiResponse<Body> {
  status: number;
  /** The parsed body. `code` and `message` are present on errors. */
  body: Body & { code?: string; message?: string };
}

export type ApiClient = ReturnType<typeof createApiClient>;

/** A JSON client of the public API, for the demo partner, tests and benchmarks. */
export function createApiClient(baseUrl: string, token?: string) {
  /** Every response body so far, as text. */
  const responseTexts: string[] = [];

  async function request<Body = unknown>(
    method: string,
    path: string,
    body?: unknown,
  ): Promise<ApiResponse<Body>> {
    const isMultipart = body instanceof FormData;
    const response = await fetch(`${baseUrl}${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(!isMultipart && { 'content-type': 'application/json' }),
      },
      body: isMultipart ? body : JSON.stringify(body),
    });
    const text = await response.text();
    responseTexts.push(text);
    return { status: response.status, body: JSON.parse(text || '{}') as ApiResponse<Body>['body'] };
  }

  const bindMethod =
    (method: string) =>
    <Body = unknown>(path: string, body?: unknown) =>
      request<Body>(method, path, body);

  return {
    responseTexts,
    request,
    get: bindMethod('GET'),
    post: bindMethod('POST'),
    put: bindMethod('PUT'),
    patch: bindMethod('PATCH'),
    delete: bindMethod('DELETE'),
  };
}
