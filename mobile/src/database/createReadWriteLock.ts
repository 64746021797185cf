import noop from 'lodash/noop';

type RunOperation = <Result>(operation: () => Promise<Result>) => Promise<Result>;

export type ReadWriteLock = { runShared: RunOperation; runExclusive: RunOperation };

/** Operations start in call order. Shared ones may overlap each other; an exclusive one runs alone. */
export function createReadWriteLock(): ReadWriteLock {
  let exclusiveOperationsSettled = Promise.resolve();
  let allOperationsSettled = Promise.resolve();

  return {
    runShared(operation) {
      const result = exclusiveOperationsSettled.then(operation);
      allOperationsSettled = Promise.allSettled([allOperationsSettled, result]).then(noop);
      return result;
    },
    runExclusive(operation) {
      const result = allOperationsSettled.then(operation);
      allOperationsSettled = result.then(noop, noop);
      exclusiveOperationsSettled = allOperationsSettled;
      return result;
    },
  };
}
