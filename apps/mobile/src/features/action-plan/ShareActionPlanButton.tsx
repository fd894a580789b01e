import { actionPlanHtml, dayOf, exportFileName } from '@smidgen/core';
import type { ReactElement } from 'react';
import { IconButton, useToast } from '../../components';
import { useEmergencyNumber } from '../../hooks/use-emergency-number';
import { useServices } from '../../services/context';
import { useFormats } from '../../services/use-formats';
import { useChart } from '../../store';

export function ShareActionPlanButton(): ReactElement {
  const chart = useChart();
  const { clock, errors, sharing } = useServices();
  const emergencyNumber = useEmergencyNumber();
  const formats = useFormats();
  const toast = useToast();

  async function share(): Promise<void> {
    const now = clock.now();
    const fileName = `${exportFileName(chart.patient.name, 'action-plan', dayOf(now))}.pdf`;
    try {
      await sharing.sharePdf(fileName, actionPlanHtml(chart, emergencyNumber, now, formats));
    } catch (error) {
      errors.report('export', error);
      toast('The PDF couldn’t be made. Free some space on the phone, then try again.', 'problem');
    }
  }

  return <IconButton icon="share-outline" label="Share as a PDF" onPress={share} />;
}
