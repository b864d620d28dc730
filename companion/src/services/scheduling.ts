import type { Scope } from '@/utils/createScope';

/** Rejects after `timeoutMs`. The scope that `operation` receives closes when the result settles. */
export async function runWithTimeout<Value>(
  parentScope: Scope,
  timeoutMs: number,
  operation: (scope: Scope) => Promise<Value>,
): Promise<Value> {
  const scope = parentScope.createChild();
  scope.startTimeout(timeoutMs, scope.close);
  try {
    return await scope.waitFor(operation(scope));
  } finally {
    scope.close();
  }
}

/** Calls `action` now and every `intervalMs` until `scope` closes. A failed call is not fatal. */
export function runRepeatedly(scope: Scope, intervalMs: number, action: () => Promise<void>) {
  if (scope.signal.aborted) return;
  action().catch(() => undefined);
  scope.startTimeout(intervalMs, () => runRepeatedly(scope, intervalMs, action));
}
