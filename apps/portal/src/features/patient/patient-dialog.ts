import type { LinkedPatient } from '@smidgen/core';

export interface PatientDialogProps {
  patient: LinkedPatient;
  onClose: () => void;
}
