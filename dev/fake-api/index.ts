import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { ErrorBody, ErrorCode } from '@/api/types';

import { createAccountHandlers } from './account-handlers';
import { createScanHandlers } from './scan-handlers';
import { FakeState } from './state';
import { ResponseError, type FakeRequest, type Handlers, type Route } from './types';

interface Failure {
    status: number;
    code?: ErrorCode;
    fieldErrors?: Record<string, ErrorCode>;
    /** The number of requests that fail. The default is all. */
    count?: number;
}

type EncodedResponse = Pick<AxiosResponse<unknown>, 'status' | 'data'>;

interface RouteMatch {
    route: string;
    handleRoute: Handlers[Route];
    path: string;
    pathValues: string[];
}

function createRoutePattern(route: string): RegExp {
    return new RegExp(`^${route.replace(/:\w+/g, '([^/]+)')}$`);
}

function encodeResult(result: unknown): EncodedResponse {
    if (result === undefined) {
        return { status: 204, data: '' };
    }
    if (ArrayBuffer.isView(result)) {
        const { buffer, byteOffset, byteLength } = result;
        return { status: 200, data: buffer.slice(byteOffset, byteOffset + byteLength) };
    }
    return { status: 200, data: JSON.stringify(result) };
}

function encodeError({ status, code, message, fieldErrors }: ResponseError): EncodedResponse {
    const body: ErrorBody = { code, message, fieldErrors };
    return { status, data: JSON.stringify(body) };
}

/** The HTTP API in memory, as an axios adapter, with network fault injection. */
export class FakeApi extends FakeState {
    /** Each request that reached the server. */
    readonly requests: {
        route: string;
        path: string;
        query: FakeRequest['query'];
        body: unknown;
    }[] = [];
    /** The time from the handling of a request to the arrival of its response. */
    delayMs = 0;
    isReachable = true;
    private readonly failures = new Map<string, Failure & { count: number }>();
    private readonly holds = new Map<string, Promise<void>>();
    private readonly routesLosingResponse = new Set<string>();
    private readonly routesDelayingRequest = new Set<string>();
    private readonly delayedRequests: InternalAxiosRequestConfig[] = [];
    private readonly handlers: Handlers = {
        ...createAccountHandlers(this),
        ...createScanHandlers(this),
    };

    failRequests(route: Route, failure: Failure): void {
        this.failures.set(route, { count: Infinity, ...failure });
    }

    clearFailures(): void {
        this.failures.clear();
        this.routesLosingResponse.clear();
        this.routesDelayingRequest.clear();
    }

    /** Requests to route are handled, but their responses wait for the returned function. */
    holdResponses(route: Route): () => void {
        let resolveHold: () => void;
        this.holds.set(route, new Promise((resolve) => (resolveHold = resolve)));
        return () => {
            this.holds.delete(route);
            resolveHold();
        };
    }

    /** The next request to route takes effect, and the client sees a network error. */
    loseNextResponse(route: Route): void {
        this.routesLosingResponse.add(route);
    }

    /** The next request to route times out, and reaches the server at deliverDelayedRequests. */
    delayNextRequest(route: Route): void {
        this.routesDelayingRequest.add(route);
    }

    deliverDelayedRequests(): void {
        this.delayedRequests.splice(0).forEach((config) => this.handleRequest(config));
    }

    getRequestBodies(route: Route): unknown[] {
        return this.requests.filter((request) => request.route === route).map(({ body }) => body);
    }

    countRequests(route: Route): number {
        return this.getRequestBodies(route).length;
    }

    readonly adapter = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
        if (!this.isReachable) {
            throw new AxiosError('isReachable is false', AxiosError.ERR_NETWORK, config);
        }
        const { route } = this.matchRoute(config);
        if (this.routesDelayingRequest.delete(route)) {
            this.delayedRequests.push(config);
            throw new AxiosError(`${route} timed out`, AxiosError.ETIMEDOUT, config);
        }
        const encodedResponse = this.handleRequest(config);
        const isResponseLost = this.routesLosingResponse.delete(route);
        const progress = { loaded: 1, total: 2, progress: 0.5, bytes: 1, lengthComputable: true };
        config.onUploadProgress?.(progress);
        await this.holds.get(route);
        if (this.delayMs > 0) {
            await new Promise((resolve) => setTimeout(resolve, this.delayMs));
        }
        if (isResponseLost || !this.isReachable) {
            throw new AxiosError(`response to ${route} was lost`, AxiosError.ERR_NETWORK, config);
        }
        const response = { ...encodedResponse, statusText: '', headers: {}, config };
        if (encodedResponse.status >= 400) {
            throw new AxiosError(`${route} failed`, undefined, config, undefined, response);
        }
        return response;
    };

    private matchRoute({ method = 'get', url = '' }: InternalAxiosRequestConfig): RouteMatch {
        for (const [route, handleRoute] of Object.entries(this.handlers)) {
            const match = createRoutePattern(route).exec(`${method.toUpperCase()} ${url}`);
            if (match) {
                return { route, handleRoute, path: url, pathValues: match.slice(1) };
            }
        }
        throw new Error(`no route matches method ${method} and url ${url}`);
    }

    private handleRequest(config: InternalAxiosRequestConfig): EncodedResponse {
        const { route, handleRoute, path, pathValues } = this.matchRoute(config);
        const query = config.params ?? {};
        const token = String(config.headers.Authorization).replace('Bearer ', '');
        const clientId = config.headers['X-Client-Id'];
        const body = JSON.parse(config.data ?? 'null');
        this.requests.push({ route, path, query, body });
        try {
            this.throwScriptedFailure(route);
            return encodeResult(handleRoute({ pathValues, query, token, clientId, body }));
        } catch (error) {
            if (!(error instanceof ResponseError)) {
                throw error;
            }
            return encodeError(error);
        }
    }

    private throwScriptedFailure(route: string): void {
        const failure = this.failures.get(route);
        if (failure && failure.count > 0) {
            failure.count -= 1;
            const { status, code = 'internal_error', fieldErrors } = failure;
            throw new ResponseError(status, code, fieldErrors);
        }
    }
}
