/** Returns a function that runs operations one at a time, in call order. A failure does not stop later ones. */
export function createSerialRunner(): <Result>(operation: () => Promise<Result>) => Promise<Result> {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  };
}
