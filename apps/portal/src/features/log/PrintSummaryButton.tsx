import type { LinkedPatient } from '@smidgen/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { fetchSummary } from '../../api/patient-log';
import { Button } from '../../components/buttons/Button';
import { FailureDialog } from './FailureDialog';

export function PrintSummaryButton({ patient }: { patient: LinkedPatient }): ReactElement {
  const summary = useMutation({ mutationFn: () => fetchSummary(patient.linkId) });

  return (
    <>
      <Button disabled={summary.isPending} onClick={() => summary.mutate()}>
        Print summary
      </Button>
      {/* The summary is a document with styles of its own, so it is printed from a frame. */}
      {summary.data && (
        <iframe
          title="Summary to print"
          className="visually-hidden"
          aria-hidden
          tabIndex={-1}
          sandbox="allow-modals allow-same-origin"
          srcDoc={summary.data.html}
          onLoad={(event) => event.currentTarget.contentWindow?.print()}
        />
      )}
      <FailureDialog
        title="The summary wasn’t printed"
        error={summary.error}
        onClose={summary.reset}
      />
    </>
  );
}
