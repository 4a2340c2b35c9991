import DataLoader from "dataloader";
import { isConnectionError } from "./errors.ts";

/** Bounds how long one batch holds its row locks and the event loop. */
const MAX_BATCH_SIZE = 100;

/**
 * Returns a function that joins the calls made in one turn of the event loop into one call of `runBatch`, which returns
 * an output per input. An idle server runs batches of one; a busy one shares each statement between many requests.
 *
 * A failed batch is run again one input at a time, so that a bad input fails alone. `runBatch` must allow that.
 */
export function createBatchedFunction<Input, Output>(
  runBatch: (inputs: Input[]) => Promise<Output[]>,
): (input: Input) => Promise<Output> {
  async function runIsolatingFailures(inputs: readonly Input[]): Promise<(Output | Error)[]> {
    try {
      return await runBatch([...inputs]);
    } catch (error) {
      if (inputs.length === 1 || isConnectionError(error)) return inputs.map(() => error as Error);
      return (await Promise.all(inputs.map((input) => runIsolatingFailures([input])))).flat();
    }
  }

  const options = { cache: false, maxBatchSize: MAX_BATCH_SIZE, batchScheduleFn: setImmediate };
  const loader = new DataLoader(runIsolatingFailures, options);
  return (input) => loader.load(input);
}
