/** Runs jobs one at a time, in the order they came. One that fails does not stop the next. */
export function createQueue() {
  let tail = Promise.resolve();
  return (job) => {
    const result = tail.then(job);
    tail = result.catch(() => {});
    return result;
  };
}
