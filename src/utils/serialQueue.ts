type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Tasks run one at a time, in call order. A rejected task does not stop those after it. */
export function createSerialQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();

  return (task) => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
