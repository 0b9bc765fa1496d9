/** An operation calls release when the next one may start. */
type Operation = (release: () => void) => void;

/** The serial queue of RxAndroidBle, which every connection attempt and scan passes through. */
export function createNativeQueue() {
  const operations: (() => void)[] = [];

  /** The returned function removes operation, whether it is waiting or running. */
  return function enqueue(operation: Operation): () => void {
    const runOperation = () => operation(removeOperation);
    function removeOperation(): void {
      const index = operations.indexOf(runOperation);
      if (index === -1) return;
      operations.splice(index, 1);
      if (index === 0) operations.at(0)?.();
    }

    if (operations.push(runOperation) === 1) runOperation();
    return removeOperation;
  };
}
