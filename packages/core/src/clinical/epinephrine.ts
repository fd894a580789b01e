export const SECOND_DOSE_MINUTES = 5;

/** Symptoms that come back this soon after epinephrine are severe. */
export const SYMPTOMS_RETURN_HOURS = 24;

export interface EpinephrineDevice {
  id: string;
  name: string;
  doseMg: number;
  route: 'injection' | 'nasal';
}

/** The family picks the prescribed one. Sources differ on weights, so the app never picks. */
export const EPINEPHRINE_DEVICES: readonly EpinephrineDevice[] = [
  { id: 'injector-100', name: 'Auto-injector', doseMg: 0.1, route: 'injection' },
  { id: 'injector-150', name: 'Auto-injector', doseMg: 0.15, route: 'injection' },
  { id: 'injector-300', name: 'Auto-injector', doseMg: 0.3, route: 'injection' },
  { id: 'injector-500', name: 'Auto-injector', doseMg: 0.5, route: 'injection' },
  { id: 'nasal-1000', name: 'Nasal spray', doseMg: 1, route: 'nasal' },
  { id: 'nasal-2000', name: 'Nasal spray', doseMg: 2, route: 'nasal' },
];

export const EPINEPHRINE_SITES = {
  injection: { first: 'into the outer thigh', second: 'into the outer thigh' },
  nasal: { first: 'into one nostril', second: 'into the same nostril' },
} as const;
