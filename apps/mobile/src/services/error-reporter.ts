import { instantOf } from '@smidgen/core';
import { z } from 'zod';
import type { Clock } from './device/clock';
import type { KeyValueStorage } from './device/storage';

const KEY = 'smidgen/error-reports';
const MAX_REPORTS = 20;
const MAX_FRAMES = 12;

type ErrorSource =
  | 'uncaught'
  | 'unhandled-rejection'
  | 'render'
  | 'start'
  | 'action'
  | 'storage-read'
  | 'storage-write'
  | 'sign-out'
  | 'notifications'
  | 'export';

const reportSchema = z.object({
  at: z.string(),
  appVersion: z.string(),
  source: z.string(),
  trace: z.string(),
});
type ErrorReport = z.infer<typeof reportSchema>;

/** Keeps the latest unexpected errors on the phone. It sends nothing anywhere. */
export interface ErrorReporter {
  report: (source: ErrorSource, error: unknown) => void;
  /** Oldest first. It resolves once all earlier reports are written, and never rejects. */
  list: () => Promise<ErrorReport[]>;
}

interface ReporterOptions {
  storage: KeyValueStorage;
  clock: Pick<Clock, 'now'>;
  appVersion: string;
}

export function createErrorReporter({
  storage,
  clock,
  appVersion,
}: ReporterOptions): ErrorReporter {
  let reports: Promise<ErrorReport[]> | undefined;

  async function read(): Promise<ErrorReport[]> {
    return z.array(reportSchema).parse(JSON.parse((await storage.read(KEY)) ?? '[]'));
  }

  function list(): Promise<ErrorReport[]> {
    reports ??= read().catch(() => []);
    return reports;
  }

  async function add(report: ErrorReport, earlier: ErrorReport[]): Promise<ErrorReport[]> {
    // An error that repeats every minute must not push the others out.
    const others = earlier.filter(
      ({ source, trace }) => source !== report.source || trace !== report.trace,
    );
    const latest = [...others, report].slice(-MAX_REPORTS);
    // On a full disk they stay in memory.
    await storage.write(KEY, JSON.stringify(latest)).catch(() => null);
    return latest;
  }

  return {
    list,
    report(source, error) {
      const report = { at: instantOf(clock.now()), appVersion, source, trace: traceOf(error) };
      reports = list().then((earlier) => add(report, earlier));
    },
  };
}

/**
 * The error's type and its place in the code. The message is left out, because it can quote what
 * was being read or saved: a name, a note or a dose.
 */
function traceOf(error: unknown): string {
  if (!(error instanceof Error)) return `A thrown ${typeof error}`;

  // A stack begins with the message, which can run over several lines.
  const lines = (error.stack ?? '').split('\n').slice(error.message.split('\n').length);
  const frames = lines.filter((line) => /^\s+at .*:\d+:\d+\)?$/.test(line));
  return [error.name, ...frames.slice(0, MAX_FRAMES)].join('\n');
}

export function formatReports(reports: ErrorReport[]): string {
  return reports
    .map(({ at, appVersion, source, trace }) => `${at} Smidgen ${appVersion} ${source}\n${trace}\n`)
    .join('\n');
}
