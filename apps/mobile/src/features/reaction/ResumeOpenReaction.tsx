import { usePathname, useRouter } from 'expo-router';
import { useEffect, useState } from 'react';
import { useCharts } from '../../store';

/** An app that was killed during a reaction starts again in the guide. */
export function ResumeOpenReaction(): null {
  const router = useRouter();
  const pathname = usePathname();
  const charts = useCharts();
  const [patientId] = useState(() =>
    pathname === '/' ? charts.find((chart) => chart.reactionOpen)?.patient.id : undefined,
  );

  useEffect(() => {
    if (patientId) router.navigate(`/patients/${patientId}/reaction`);
  }, [router, patientId]);

  return null;
}
