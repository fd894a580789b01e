import { usePathname, useRouter, type Href, type RoutePath } from 'expo-router';
import { useChart } from '../store';

type BelowPatient<Path> = Path extends `/patients/[patientId]/${infer Screen}` ? Screen : never;

/**
 * A route file in app/patients/[patientId], such as "reminders" or "entries/[entryId]".
 * It is any string until `npm run typecheck` has generated the route types.
 */
export type PatientScreen = string extends RoutePath ? string : BelowPatient<RoutePath>;

export type ScreenParams = Record<string, string>;

/** Use this for a patient's screens: Expo's types accept any text that starts with "/patients/". */
export function patientHref(
  patientId: string,
  screen: PatientScreen,
  params: ScreenParams = {},
): Href {
  let path: string = screen;
  const query = new URLSearchParams();
  for (const [name, value] of Object.entries(params)) {
    if (path.includes(`[${name}]`)) path = path.replace(`[${name}]`, encodeURIComponent(value));
    else query.set(name, value);
  }
  const search = query.toString();
  return `/patients/${patientId}/${path}${search && `?${search}`}`;
}

/** Opens one of the screens of the route's patient. */
export function useOpenScreen(): (screen: PatientScreen, params?: ScreenParams) => void {
  const router = useRouter();
  const { patient } = useChart();
  return (screen, params) => router.navigate(patientHref(patient.id, screen, params));
}

/** Whether the screen in front is a patient's Reaction Guide, or the standard one. */
export function useIsGuideShowing(): boolean {
  return usePathname().endsWith('/reaction');
}
