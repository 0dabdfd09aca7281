import type { paths } from '@/api/schema';
import type { ErrorCode, Scan, Scanner, User } from '@/api/types';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type AppPath = Exclude<keyof paths, `/device/${string}`>;

/** Turns `/scans/{id}` into `/scans/:id`. */
type RoutePath<Path> = Path extends `${infer Start}{${infer Name}}${infer End}`
    ? `${Start}:${Name}${RoutePath<End>}`
    : Path;

type Endpoint = {
    [Path in AppPath]: {
        [Name in Method]: paths[Path][Name] extends object
            ? { route: `${Uppercase<Name>} ${RoutePath<Path>}`; operation: paths[Path][Name] }
            : never;
    }[Method];
}[AppPath];

type JsonContent<Body> = { content: { 'application/json': Body } };

type RequestBody<Operation> = Operation extends { requestBody: { content: infer Content } }
    ? Content[keyof Content]
    : unknown;

type ResponseBody<Operation> = Operation extends {
    responses: { 200: JsonContent<infer Body> } | { 201: JsonContent<infer Body> };
}
    ? Body
    : Uint8Array | void;

export interface FakeRequest<Body = unknown> {
    /** The values of the route's `:name` segments, in order. */
    pathValues: string[];
    query: { limit?: number; cursor?: string; idPrefixes?: string };
    token: string;
    clientId: string | undefined;
    body: Body;
}

/** One handler for each route of the OpenAPI file that the app can call. */
export type Handlers = {
    [Entry in Endpoint as Entry['route']]: (
        request: FakeRequest<RequestBody<Entry['operation']>>,
    ) => ResponseBody<Entry['operation']>;
};

export type Route = keyof Handlers;

/** The handlers of the routes whose path starts with one of Prefix. */
export type HandlersUnder<Prefix extends string> = Pick<
    Handlers,
    Extract<Route, `${string} ${Prefix}${string}`>
>;

export interface FakeAccount {
    user: User;
    password: string;
    scans: Map<string, Scan>;
    scanner: Scanner | null;
}

/** Thrown by a handler to produce an error response. */
export class ResponseError extends Error {
    constructor(
        readonly status: number,
        readonly code: ErrorCode,
        readonly fieldErrors?: Record<string, ErrorCode>,
    ) {
        super(`request failed with status ${status} and code ${code}`);
    }
}
