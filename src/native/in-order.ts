type InOrder = <Result>(call: () => Promise<Result>) => Promise<Result>;

/** Android's storage and keychain run each call on any free thread, so an older write could land after a newer one. */
export function createInOrder(): InOrder {
  let last: Promise<unknown> = Promise.resolve();
  return call => {
    const result = last.then(call, call);
    last = result;
    return result;
  };
}
