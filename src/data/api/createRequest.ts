import type {AxiosRequestConfig} from 'axios';
import type {paths} from './schema.gen';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete' | 'head';

/** The paths of the OpenAPI file that support `Method`. */
export type PathOf<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path] extends Record<Method, object>
    ? Path
    : never;
}[keyof paths];

type Json<Body> = {content: {'application/json': Body}};

export type RequestBodyOf<Operation> = Operation extends {
  requestBody: Json<infer Body>;
}
  ? Body
  : undefined;

export type ResponseBodyOf<Operation> = Operation extends {
  responses: {200: Json<infer Body>};
}
  ? Body
  : void;

export type QueryOf<Operation> = Operation extends {
  parameters: {query?: infer Query};
}
  ? Query
  : never;

type RequestOptions<Operation> = {
  /** Replaces the path's one parameter. */
  id?: string;
  query?: QueryOf<Operation>;
  body?: RequestBodyOf<Operation>;
};

/** `responseBody` is never set. It carries the response's type. */
export type ApiRequest<ResponseBody = unknown> = AxiosRequestConfig & {
  responseBody?: ResponseBody;
};

/** Builds a request whose path, query, body and response are typed by the OpenAPI file. */
export function createRequest<
  Method extends HttpMethod,
  Path extends PathOf<Method>,
>(
  method: Method,
  path: Path,
  {id = '', query, body}: RequestOptions<paths[Path][Method]> = {},
): ApiRequest<ResponseBodyOf<paths[Path][Method]>> {
  return {method, url: path.replace(/{\w+}/, id), params: query, data: body};
}
