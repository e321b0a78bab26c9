import type { ProgressReporter } from '@/domain/backup/format';

/** `ratio` ranges from 0 to 1. */
export type ProgressListener = (ratio: number) => void;

// Each yield can idle for a frame, so a shorter slice would mostly add waiting time.
const TIME_SLICE_MS = 50;

/**
 * Once per time slice and on completion, calls `onProgress` and yields through a timer. A resolved
 * promise would continue as a microtask, before any frame is drawn.
 */
export function createProgressReporter(onProgress?: ProgressListener): ProgressReporter {
  let sliceStartMs = performance.now();
  onProgress?.(0);

  return async (ratio) => {
    if (ratio < 1 && performance.now() - sliceStartMs < TIME_SLICE_MS) return;
    onProgress?.(ratio);
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartMs = performance.now();
  };
}
