import type { Need } from '@smidgen/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { IoAlertCircle, IoCheckmark, IoInformationCircleOutline } from 'react-icons/io5';
import { actOnPatient } from '../../api/patients';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useToast } from '../../components/Toast';
import { NEED_TONES } from '../patients/status-looks';

export function NeedNotice({ linkId, need }: { linkId: string; need: Need }): ReactElement {
  const { label, tone, reviewKeys } = need;
  const toast = useToast();
  const review = useMutation({
    mutationFn: () => actOnPatient(linkId, 'reviews', { reviewKeys }),
    onSuccess: () => toast('Marked reviewed'),
  });

  return (
    <Notice
      tone={NEED_TONES[tone]}
      icon={tone === 'quiet' ? IoInformationCircleOutline : IoAlertCircle}
      title={label}
      action={
        reviewKeys.length > 0 && (
          <Button
            variant="outlined"
            icon={IoCheckmark}
            disabled={review.isPending}
            onClick={() => review.mutate()}
          >
            Mark reviewed
          </Button>
        )
      }
    >
      {review.error && <p role="alert">{review.error.message}</p>}
    </Notice>
  );
}
