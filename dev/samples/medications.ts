import { aMedication } from './charts';

export const CETIRIZINE = aMedication({
  kind: 'antihistamine',
  name: 'Cetirizine',
  dose: 5,
  unit: 'mL',
  route: 'oral',
  strength: '1 mg/mL',
});

export const ALBUTEROL = aMedication({
  kind: 'inhaler',
  name: 'Albuterol',
  dose: 2,
  unit: 'puff',
  route: 'inhaled',
});
