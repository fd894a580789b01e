import {
  createExportFormats,
  dayOf,
  exportFileName,
  logCsvHeader,
  logCsvRows,
  type PatientLogQuery,
} from '@smidgen/core';
import { audit } from '../audit';
import type { StaffContext } from '../context';
import { getLink } from '../patients/find-links';
import { matchingItems } from './matching-items';
import { readWholeLog } from './read-log';
import { withText } from './with-text';

/** The text of only this many entries is in memory at once. */
const ITEMS_PER_CHUNK = 50;

/** Staff notes are left out, since the file may be passed on to the family. */
export async function exportCsv(
  context: StaffContext,
  linkId: string,
  query: PatientLogQuery,
): Promise<{ fileName: string; chunks: AsyncIterable<string> }> {
  const link = await getLink(context.database, context.clinic.id, linkId);
  const log = await readWholeLog(context, link);
  await audit(context.database, context, { action: 'exported_log', linkId });

  const matching = matchingItems(link, log, query);
  const formats = createExportFormats();

  async function* chunks(): AsyncGenerator<string> {
    yield logCsvHeader();
    for (let start = 0; start < matching.length; start += ITEMS_PER_CHUNK) {
      const chunk = await withText(context, link, matching.slice(start, start + ITEMS_PER_CHUNK));
      yield logCsvRows({ patient: link, ...chunk }, formats);
    }
  }

  return { fileName: `${exportFileName(link.name, 'log', dayOf(log.now))}.csv`, chunks: chunks() };
}
