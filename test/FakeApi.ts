import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { Problem } from '../app/api/generated';

/** A function of the generated client, such as `getMe`. */
type Operation = (options: never) => Promise<unknown>;

type ResponseOf<Op extends Operation> = NonNullable<
  Extract<Awaited<ReturnType<Op>>, { data: unknown }>['data']
>;

export interface FakeRequest<Op extends Operation = Operation> {
  body: NonNullable<Parameters<Op>[0]> extends { body?: infer Body } ? NonNullable<Body> : never;
  path: Record<string, string>;
  query: Record<string, string>;
  token: string | undefined;
}

type Handler<Op extends Operation> = (
  request: FakeRequest<Op>,
) => ResponseOf<Op> | Promise<ResponseOf<Op>>;

interface Route {
  method: string;
  urlTemplate: string;
  handler: (request: FakeRequest) => unknown;
  requests: FakeRequest[];
}

/** Thrown by a handler to answer with a problem document. */
export class ProblemResponse extends Error {
  readonly problem: Problem;

  constructor(problem: Partial<Problem>) {
    super(problem.errorCode);
    this.problem = {
      status: 422,
      title: '',
      detail: '',
      errorCode: 'refused',
      userMessage: 'Refused',
      ...problem,
    };
  }
}

/** Answers the app's HTTP requests at the axios adapter, with responses typed by operation. */
export class FakeApi {
  /** While false, requests fail as they do without a network, and reach no handler. */
  isReachable = true;
  /** `METHOD /path` of every request that arrived. */
  readonly requestLog: string[] = [];
  private readonly routes = new Map<Operation, Route>();

  /** Answers `operation` with `response`, or with its result if it is a function. */
  setResponse<Op extends Operation>(operation: Op, response?: ResponseOf<Op> | Handler<Op>): this {
    const handler = (
      typeof response === 'function' ? response : () => response
    ) as Route['handler'];
    const requests = this.routes.get(operation)?.requests ?? [];
    this.routes.set(operation, { ...getEndpoint(operation), handler, requests });
    return this;
  }

  /** Like `setResponse`, unless the test has already set one. */
  setDefaultResponse<Op extends Operation>(
    operation: Op,
    response?: ResponseOf<Op> | Handler<Op>,
  ): this {
    return this.routes.has(operation) ? this : this.setResponse(operation, response);
  }

  /** Answers `operation` with a problem document, by default with status 422. */
  setProblem(operation: Operation, problem: Partial<Problem>): this {
    return this.setResponse(operation, () => Promise.reject(new ProblemResponse(problem)));
  }

  /** Receives requests of `operation`, but loses the response. */
  setNetworkError(operation: Operation): this {
    return this.setResponse(operation, () => Promise.reject(createNetworkError()));
  }

  getRequests<Op extends Operation>(operation: Op): FakeRequest<Op>[] {
    const route = this.routes.get(operation);
    if (!route) throw new Error(`getRequests: no response is set for operation ${operation.name}`);
    return route.requests as FakeRequest<Op>[];
  }

  readonly adapter = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    if (!this.isReachable) throw createNetworkError();

    const response = { status: 200, statusText: '', headers: {}, config };
    try {
      return { ...response, data: await this.routeRequest(config) };
    } catch (error) {
      if (!(error instanceof ProblemResponse)) throw error;
      const errorResponse = { ...response, status: error.problem.status, data: error.problem };
      throw new AxiosError(error.message, AxiosError.ERR_BAD_RESPONSE, config, {}, errorResponse);
    }
  };

  private routeRequest(config: InternalAxiosRequestConfig): unknown {
    const url = new URL(config.url ?? '');
    const requestLine = `${config.method?.toUpperCase()} ${url.pathname}`;
    this.requestLog.push(requestLine);

    const routes = [...this.routes.values()].filter(({ method }) => method === config.method);
    const route =
      routes.find(({ urlTemplate }) => urlTemplate === url.pathname) ??
      routes.find(({ urlTemplate }) => matchPath(urlTemplate, url.pathname));
    if (!route) {
      throw new ProblemResponse({
        status: 501,
        userMessage: `No response is set for ${requestLine}`,
      });
    }

    const isJson = config.headers['Content-Type'] === 'application/json';
    const request = {
      body: isJson && config.data ? JSON.parse(config.data) : config.data,
      path: { ...matchPath(route.urlTemplate, url.pathname)?.groups },
      query: Object.fromEntries(url.searchParams),
      token: config.headers.Authorization?.toString().replace('Bearer ', ''),
    } as FakeRequest;
    route.requests.push(request);
    return route.handler(request);
  }
}

export function createNetworkError(): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/** Calls `operation` with a client that returns the method and URL instead of sending them. */
function getEndpoint(operation: Operation): Pick<Route, 'method' | 'urlTemplate'> {
  const methods = ['get', 'post', 'put', 'patch', 'delete'].map((method) => [
    method,
    ({ url }: { url: string }) => ({ method, urlTemplate: url }),
  ]);
  return operation({ client: Object.fromEntries(methods) } as never) as never;
}

function matchPath(urlTemplate: string, path: string): RegExpMatchArray | null {
  return path.match(`^${urlTemplate.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
}
