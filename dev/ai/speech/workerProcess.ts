/**
 * Runs a blocking task off the caller's event loop. It uses a process because onnxruntime-node
 * aborts when two threads of one process load it, and the benchmarks load it for the VAD model.
 */
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { basename } from 'node:path';

type TaskOutcome<Result> = { result: Result } | { error: unknown };

export interface WorkerProcess<Task, Result> {
  /** Tasks run one at a time, in call order. */
  runTask(task: Task): Promise<Result>;
  stop(): Promise<void>;
}

/** `modulePath` is a TypeScript module that calls `serveTasks`. */
export function startWorkerProcess<Task extends object, Result>(
  modulePath: string,
): WorkerProcess<Task, Result> {
  const child = fork(modulePath, {
    execArgv: ['--require', require.resolve('tsx/cjs')],
    serialization: 'advanced',
  });
  const exitController = new AbortController();
  const exited = new Promise(resolve => child.once('exit', resolve)).then(() =>
    exitController.abort(new Error(`${basename(modulePath)} has exited`)),
  );
  let queueTail: Promise<unknown> = Promise.resolve();

  async function sendTask(task: Task): Promise<Result> {
    const { signal } = exitController;
    signal.throwIfAborted();
    child.send(task);
    const [outcome] = (await once(child, 'message', { signal })) as [
      TaskOutcome<Result>,
    ];
    if ('error' in outcome) {
      throw outcome.error;
    }
    return outcome.result;
  }

  return {
    runTask(task) {
      const result = queueTail.then(() => sendTask(task));
      queueTail = Promise.allSettled([result]);
      return result;
    },
    async stop() {
      child.kill();
      await exited;
    },
  };
}

export function serveTasks<Task, Result>(
  runTask: (task: Task) => Result | Promise<Result>,
): void {
  process.on('message', async task => {
    let outcome: TaskOutcome<Result>;
    try {
      outcome = { result: await runTask(task as Task) };
    } catch (error) {
      outcome = { error };
    }
    // The callback absorbs the error of a parent that has already exited.
    process.send?.(outcome, () => {});
  });
}
