import { useRouter } from 'expo-router';
import { useChart } from '../store';

/** Opens one of the pages of the route's patient, such as "reminders". */
export function useOpenPage(): (page: string) => void {
  const router = useRouter();
  const { patient } = useChart();
  return (page) => router.navigate(`/patients/${patient.id}/${page}`);
}
