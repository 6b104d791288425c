/** Returns a function that runs the jobs given to it one at a time. A failed job stops no other. */
export function createQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <T>(job: () => Promise<T>): Promise<T> => {
    const result = last.then(job, job);
    last = result;
    return result;
  };
}
