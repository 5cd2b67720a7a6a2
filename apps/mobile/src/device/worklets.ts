import type { WorkletRunner } from '@poker-journal/poker/equity/equity';
import {
  createWorkletRuntime,
  runOnRuntimeAsync,
  type WorkletRuntime,
} from 'react-native-worklets';

let runtime: WorkletRuntime | undefined;

/** Runs worklets in order on one background thread, which starts at the first call. */
export const runWorklet: WorkletRunner = (worklet, ...workletArguments) => {
  runtime ??= createWorkletRuntime({ name: 'equity' });
  return runOnRuntimeAsync(runtime, worklet, ...workletArguments);
};
