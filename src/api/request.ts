import { httpClient } from './client';
import type { paths } from './schema';

/** The timeout covers the whole transfer, and a 1 MB greeting is slow on a weak signal. */
const UPLOAD_OPTIONS = {
  timeout: 120_000,
  // Without this header axios labels React Native's FormData as URL-encoded.
  headers: { 'Content-Type': 'multipart/form-data' },
};

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type UrlFor<M extends Method> = {
  [Url in keyof paths]: paths[Url] extends Record<M, object> ? Url : never;
}[keyof paths];

type BodyFor<Content> =
  | (Content extends { 'application/json': infer Json } ? Json : never)
  | (Content extends { 'multipart/form-data': unknown } ? FormData : never);

type BodyOption<Operation> = Operation extends { requestBody: { content: infer Content } }
  ? { body: BodyFor<Content> }
  : Operation extends { requestBody?: { content: infer Content } }
    ? { body?: BodyFor<Content> }
    : never;

type RequestOptions<Operation> = Operation extends {
  parameters: infer Parameters extends { path?: unknown; query?: unknown };
}
  ? Pick<Parameters, 'path' | 'query'> & BodyOption<Operation>
  : never;

/** The options argument is required only when the operation has a required parameter or body. */
type RequestArguments<Operation> =
  object extends RequestOptions<Operation>
    ? [options?: RequestOptions<Operation>]
    : [options: RequestOptions<Operation>];

type JsonContent<Response> = Response extends { content: { 'application/json': infer Json } }
  ? Json
  : void;

type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

interface UntypedOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

function createRequestFunction<M extends Method>(method: M) {
  return async <Url extends UrlFor<M>>(
    url: Url,
    ...[options]: RequestArguments<paths[Url][M]>
  ): Promise<ResponseBody<paths[Url][M]>> => {
    const { path = {}, query, body } = (options ?? {}) as UntypedOptions;
    const response = await httpClient.request({
      method,
      url: url.replace(/\{(\w+)\}/g, (_, name: string) => encodeURIComponent(String(path[name]))),
      params: query,
      data: body,
      ...(body instanceof FormData && UPLOAD_OPTIONS),
    });
    return response.data;
  };
}

/**
 * Requests whose URL, parameters, body and result are typed by the OpenAPI schema. Each resolves
 * to the response body or rejects with an `ApiError`.
 */
export const api = {
  get: createRequestFunction('get'),
  post: createRequestFunction('post'),
  put: createRequestFunction('put'),
  patch: createRequestFunction('patch'),
  delete: createRequestFunction('delete'),
};
