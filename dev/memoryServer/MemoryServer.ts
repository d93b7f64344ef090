import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';

import type { Problem, Profile } from '@/services/api';

import type { ArgumentOf, OperationName, ResultOf } from '../apiClient';
import { decodeRequest } from './decodeRequest';

type Handler<Name extends OperationName> = (argument: ArgumentOf<Name>) => ResultOf<Name>;

/** Throw it from a handler to answer with a problem. */
export class ProblemError extends Error {
  readonly problem: Problem;

  constructor(status: number, code: Problem['code'], details?: Pick<Problem, 'field' | 'parameters'>) {
    super(code);
    this.problem = { status, code, title: code, ...details };
  }
}

/**
 * The in-memory server for component tests. It stores records and applies the duplicate and 409 rules, and no other
 * business rule. A handler is named after its operation and takes the generated endpoint's argument.
 */
export class MemoryServer {
  isReachable = true;
  readonly calls: { name: string; argument: unknown }[] = [];
  private readonly handlers = new Map<string, (argument: never) => unknown>();
  private readonly states = new Map<() => unknown, unknown>();

  constructor(public profile: Profile) {}

  /** Adds or replaces the handler of an operation. */
  handle<Name extends OperationName>(name: Name, handler: Handler<Name>): void {
    this.handlers.set(name, handler);
  }

  /** Returns one feature's records, which `createState` makes on first use. Tests seed and inspect them. */
  getState<State>(createState: () => State): State {
    if (!this.states.has(createState)) this.states.set(createState, createState());
    return this.states.get(createState) as State;
  }

  listCalls<Name extends OperationName>(name: Name): ArgumentOf<Name>[] {
    return this.calls.filter((call) => call.name === name).map((call) => call.argument as ArgumentOf<Name>);
  }

  /** The axios transport that reaches this server. */
  readonly adapter: AxiosAdapter = (config) => {
    if (!this.isReachable) return Promise.reject(new Error('The in-memory server is unreachable'));
    const { status, body } = this.answerRequest(config);
    return Promise.resolve({ status, statusText: '', headers: {}, config, data: JSON.stringify(body) });
  };

  private answerRequest(config: InternalAxiosRequestConfig): { status: number; body: unknown } {
    const operation = decodeRequest(config);
    try {
      const handler = operation && this.handlers.get(operation.name);
      if (!handler) throw new ProblemError(404, 'common.not_found');
      this.calls.push(operation);
      return { status: 200, body: handler(operation.argument as never) };
    } catch (error) {
      if (!(error instanceof ProblemError)) throw error;
      return { status: error.problem.status, body: error.problem };
    }
  }
}
