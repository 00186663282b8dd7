import type { ReportProgress } from './ReportProgress';

const CHUNK_SIZE = 50;

/** Returns one result per chunk of `items`, and reports progress after each chunk. */
export async function mapChunks<Item, Result>(
  items: readonly Item[],
  mapChunk: (chunk: Item[], startIndex: number) => Result,
  reportProgress: ReportProgress,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += CHUNK_SIZE) {
    const chunk = items.slice(startIndex, startIndex + CHUNK_SIZE);
    results.push(mapChunk(chunk, startIndex));
    await reportProgress((startIndex + chunk.length) / items.length);
  }
  return results;
}
