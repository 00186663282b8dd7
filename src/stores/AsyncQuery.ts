import {
  action,
  autorun,
  makeObservable,
  observable,
  observableRef,
  onBecomeObserved,
  onBecomeUnobserved,
} from 'mobx';
import type { Services } from '../services/Services';

export type QueryState<Value> =
  { status: 'loading' } | { status: 'failed' } | { status: 'loaded'; value: Value };

/**
 * The observable result of `loadValue`. It loads only while `state` is observed, and again when an
 * observable that `loadValue` reads before its first `await` changes. A reload keeps the old value.
 */
export class AsyncQuery<Value> {
  state: QueryState<Value> = { status: 'loading' };

  private retryCount = 0;
  private latestRequest: Promise<Value> | null = null;
  private disposeAutorun: (() => void) | null = null;

  constructor(
    private readonly loadValue: () => Promise<Value>,
    private readonly logError: Services['logError'],
  ) {
    makeObservable<this, 'retryCount' | 'settleRequest'>(this, {
      state: observableRef,
      retryCount: observable,
      retry: action,
      settleRequest: action,
    });
    onBecomeObserved(this, 'state', () => {
      // Reading `retryCount` makes `retry` start a new request.
      this.disposeAutorun = autorun(() => this.startRequest(this.retryCount));
    });
    onBecomeUnobserved(this, 'state', () => this.disposeAutorun?.());
  }

  get value(): Value | undefined {
    return this.state.status === 'loaded' ? this.state.value : undefined;
  }

  retry(): void {
    this.state = { status: 'loading' };
    this.retryCount += 1;
  }

  private startRequest(retryCount: number): void {
    const request = this.loadValue();
    this.latestRequest = request;
    request.then(
      (value) => this.settleRequest(request, { status: 'loaded', value }),
      (error: unknown) => {
        this.logError(`Load query (retryCount ${retryCount})`, error);
        this.settleRequest(request, { status: 'failed' });
      },
    );
  }

  private settleRequest(request: Promise<Value>, state: QueryState<Value>): void {
    if (request === this.latestRequest) this.state = state;
  }
}
