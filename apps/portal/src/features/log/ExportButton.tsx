import { dayOf, exportFileName, type LinkedPatient } from '@smidgen/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { IoDownloadOutline } from 'react-icons/io5';
import { fetchLogCsv } from '../../api/patient-log';
import { Button } from '../../components/buttons/Button';
import { FailureDialog } from './FailureDialog';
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
      <FailureDialog
        title="The log wasn’t exported"
        error={exporting.error}
        onClose={exporting.reset}
      />
    </>
  );
}
