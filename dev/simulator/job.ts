import type { Simulator } from './simulator';
import type { Job } from './status';

export interface JobControls {
  signal: AbortSignal;
  onProgress(progress: number): void;
}

/** Shows a job's progress while it runs, and afterwards any remark that it returns or error that it throws. */
export async function runJob(
  { status }: Simulator,
  job: Job,
  work: (controls: JobControls) => Promise<string | void>,
): Promise<void> {
  if (status.getState().job) return;
  const canceller = new AbortController();
  status.setState({ job: { ...job, cancel: () => canceller.abort() }, progress: 0, outcome: null });
  try {
    const text = await work({
      signal: canceller.signal,
      onProgress: (progress) => status.setState({ progress }),
    });
    status.setState({ job: null, outcome: text ? { kind: job.kind, text, failed: false } : null });
  } catch (error) {
    status.setState({ job: null, outcome: { kind: job.kind, text: (error as Error).message, failed: true } });
  }
}
