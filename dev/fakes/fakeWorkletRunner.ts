import type { WorkletRunner } from '@poker-journal/poker/equity/equity';

/** Runs the worklet on the calling thread in a later task, so that renders happen between batches. */
export const runWorkletOnMainThread: WorkletRunner = async (worklet, ...workletArguments) => {
  await new Promise((resolve) => setTimeout(resolve, 0));
  return worklet(...workletArguments);
};
