/** For calls that stay on the device and show no prompt. */
const DEFAULT_TIMEOUT_MS = 10_000;

export function rejectAfterTimeout<Result>(promise: Promise<Result>, timeoutMs = DEFAULT_TIMEOUT_MS): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`No result within timeoutMs=${timeoutMs}`)), timeoutMs);
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
