import type {
  HttpMethod,
  PathOf,
  QueryOf,
  RequestBodyOf,
  ResponseBodyOf,
} from 'data/api/createRequest';
import type {paths} from 'data/api/schema.gen';
import type {Schemas} from 'data/api/types';
import type {Database} from './database';

/** Each route of the OpenAPI file, such as `put /annotations/{id}`, but the socket. */
export type RouteName = Exclude<
  {[Method in HttpMethod]: `${Method} ${PathOf<Method>}`}[HttpMethod],
  'get /ws'
>;

type OperationOf<Name> =
  Name extends `${infer Method extends HttpMethod} ${infer Path extends keyof paths}`
    ? paths[Path][Method]
    : never;

export type RouteRequest<Operation = unknown> = {
  db: Database;
  /** The path's one parameter. */
  id: string;
  query: NonNullable<QueryOf<Operation>>;
  body: RequestBodyOf<Operation>;
  /** The body of a request that is not JSON. */
  bytes: Uint8Array<ArrayBuffer>;
  getHeader(name: string): string;
  /** Null for a visitor. */
  caller: Schemas['Profile'] | null;
  /** Throws 401 for a visitor. */
  getUser(): Schemas['Profile'];
  /** For a route that sets headers, or whose response is not 200 or 204 JSON. */
  response: {
    status?: number;
    headers: Record<string, string>;
    bytes?: Uint8Array;
  };
};

export type Routes = {
  [Name in RouteName]: (
    request: RouteRequest<OperationOf<Name>>,
  ) =>
    | ResponseBodyOf<OperationOf<Name>>
    | Promise<ResponseBodyOf<OperationOf<Name>>>;
};

export class Problem extends Error {
  constructor(
    readonly status: number,
    readonly code: Schemas['ProblemCode'],
  ) {
    super(`${status} ${code}`);
  }
}

export function check(
  condition: unknown,
  status: number,
  code: Schemas['ProblemCode'],
): asserts condition {
  if (!condition) {
    throw new Problem(status, code);
  }
}

export function requireFound<Value>(
  value: Value | false | null | undefined,
): Value {
  check(value, 404, 'not_found');
  return value;
}

const PAGE_SIZE = 20;

export function getPage<Item>(
  items: Item[],
  page = 1,
): {items: Item[]; nextPage: number | null} {
  return {
    items: items.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE),
    nextPage: items.length > page * PAGE_SIZE ? page + 1 : null,
  };
}

/** True if each word of `query` begins a word of `text`. */
export function matchesQuery(text: string, query = ''): boolean {
  const words = text.toLowerCase().split(/\s+/);
  return query
    .toLowerCase()
    .split(/\s+/)
    .every(prefix => words.some(word => word.startsWith(prefix)));
}
