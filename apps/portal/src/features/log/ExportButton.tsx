import { dayOf, exportFileName, type LinkedPatient } from '@smidgen/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { IoDownloadOutline } from 'react-icons/io5';
import { fetchLogCsv } from '../../api/patients';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useLogQuery } from './use-log-query';

function download(file: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function ExportButton({ patient }: { patient: LinkedPatient }): ReactElement {
  const { query, isFiltered } = useLogQuery();
  const exporting = useMutation({
    mutationFn: () => fetchLogCsv(patient.linkId, query),
    onSuccess: (csv) =>
      download(csv, `${exportFileName(patient.name, 'log', dayOf(new Date()))}.csv`),
  });

  return (
    <>
      <Button
        icon={IoDownloadOutline}
        disabled={exporting.isPending}
        onClick={() => exporting.mutate()}
      >
        {isFiltered ? 'Export filtered CSV' : 'Export CSV'}
      </Button>
      {exporting.error && (
        <Dialog
          title="The log wasn’t exported"
          description={exporting.error.message}
          onClose={exporting.reset}
        >
          <Button onClick={exporting.reset}>Close</Button>
        </Dialog>
      )}
    </>
  );
}
