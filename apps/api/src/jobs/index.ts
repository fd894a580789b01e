import { setTimeout } from 'node:timers/promises';
import type { PortalServices } from '../clinic/context';
import { describeError } from '../logger';
import { pruneExpired } from './prune';
import { refreshPatientLists } from './refresh-patient-lists';
import { sendAlertMails } from './send-alert-mails';

type JobServices = PortalServices & { buildId: string };

/** Every server process runs every job, so two runs at once must do no harm. */
interface Job {
  name: string;
  everySeconds: number;
  run(services: JobServices, stopSignal: AbortSignal): Promise<void>;
}

const JOBS: Job[] = [
  { name: 'prune', everySeconds: 3600, run: pruneExpired },
  { name: 'alert mails', everySeconds: 15, run: sendAlertMails },
  { name: 'patient lists', everySeconds: 60, run: refreshPatientLists },
];

async function repeat(job: Job, services: JobServices, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    try {
      await job.run(services, signal);
    } catch (error) {
      services.logger.error({ job: job.name, ...describeError(error) }, 'job failed');
    }
    // The wait rejects only when it is cut short.
    await setTimeout(job.everySeconds * 1000, null, { signal }).catch(() => null);
  }
}

/** Runs each job now, and again after each pause. `stop` waits for the runs under way. */
export function startJobs(services: JobServices): { stop(): Promise<void> } {
  const stopping = new AbortController();
  const loops = JOBS.map((job) => repeat(job, services, stopping.signal));
  return {
    async stop() {
      stopping.abort();
      await Promise.all(loops);
    },
  };
}
