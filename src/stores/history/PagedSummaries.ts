import { action, computed, makeObservable, observableRef } from 'mobx';
import type { RunSummary } from '../../domain/results/RunSummary';
import type { AsyncQuery } from '../AsyncQuery';

const PAGE_SIZE = 50;

type PageQuery = AsyncQuery<RunSummary[]>;

/** A list of at most `maxCount` results that loads one page at a time. */
export class PagedSummaries {
  private pageQueries: PageQuery[];

  constructor(
    private readonly createQuery: (limit: number, offset: number) => PageQuery,
    private readonly maxCount: number,
  ) {
    this.pageQueries = [this.createPageQuery(0)];
    makeObservable<this, 'pageQueries'>(this, {
      pageQueries: observableRef,
      summaries: computed,
      pendingQuery: computed,
      loadNextPage: action,
    });
  }

  get summaries(): RunSummary[] {
    const summaries = this.pageQueries.flatMap((query) => query.value ?? []);
    // After a change the pages reload one by one, so two of them can briefly hold the same run.
    return [...new Map(summaries.map((summary) => [summary.id, summary])).values()];
  }

  /** The first page that is loading or has failed. */
  get pendingQuery(): PageQuery | undefined {
    return this.pageQueries.find((query) => query.value === undefined);
  }

  loadNextPage(): void {
    if (this.pageQueries.at(-1)?.value?.length !== PAGE_SIZE) return;
    this.pageQueries = [...this.pageQueries, this.createPageQuery(this.pageQueries.length)];
  }

  private createPageQuery(pageIndex: number): PageQuery {
    const offset = pageIndex * PAGE_SIZE;
    return this.createQuery(Math.min(PAGE_SIZE, this.maxCount - offset), offset);
  }
}
