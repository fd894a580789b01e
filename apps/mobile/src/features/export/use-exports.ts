import {
  dayOf,
  exportFileName,
  logCsv,
  logItems,
  visitSummaryHtml,
  withWholeLog,
} from '@smidgen/core';
import { useServices } from '../../services/context';
import { useFormats } from '../../services/use-formats';
import { useChart, type History } from '../../store';

interface Exports {
  shareLog: () => Promise<void>;
  shareSummary: () => Promise<void>;
}

/** Each opens the phone's share sheet, and rejects when its file cannot be made. */
export function useExports({ entries, serverTimeOf }: History): Exports {
  const { clock, sharing } = useServices();
  const formats = useFormats();
  const chart = withWholeLog(useChart(), entries);
  const { patient } = chart;

  async function shareLog(): Promise<void> {
    const now = clock.now();
    const csv = logCsv({ patient, items: logItems(chart, now, 'clinic'), serverTimeOf });
    await sharing.shareCsv(`${exportFileName(patient.name, 'log', dayOf(now))}.csv`, csv);
  }

  async function shareSummary(): Promise<void> {
    const now = clock.now();
    const html = visitSummaryHtml(chart, now, formats);
    await sharing.sharePdf(`${exportFileName(patient.name, 'summary', dayOf(now))}.pdf`, html);
  }

  return { shareLog, shareSummary };
}
