const REQUEST_TIMEOUT_MS = 20_000;

/** Rejects, and aborts `signal`, if `sendRequest` has not settled after 20 s. */
export function runWithPurchaseTimeout<T>(
  sendRequest: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const abortController = new AbortController();
    const timeoutId = setTimeout(() => {
      reject(new Error(`Purchase request timed out after ${REQUEST_TIMEOUT_MS} ms`));
      abortController.abort();
    }, REQUEST_TIMEOUT_MS);
    sendRequest(abortController.signal)
      .finally(() => clearTimeout(timeoutId))
      .then(resolve, reject);
  });
}
