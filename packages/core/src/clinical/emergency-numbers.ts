/** For a region that the table lacks. */
export const FALLBACK_EMERGENCY_NUMBER = '112';

/** Ambulance numbers by ISO 3166 region. They are text, since one starts with zero. */
export const EMERGENCY_NUMBERS: readonly { number: string; regions: string[] }[] = [
  { number: '911', regions: ['US', 'CA', 'MX', 'PR', 'PH', 'AR'] },
  { number: '112', regions: ['AT', 'BE', 'CH', 'CZ', 'DE', 'DK', 'ES', 'FI'] },
  { number: '112', regions: ['FR', 'GR', 'HU', 'IE', 'IN', 'IS', 'IT', 'LU'] },
  { number: '112', regions: ['NL', 'PL', 'PT', 'RO', 'RU', 'SE', 'TR', 'ZA'] },
  { number: '999', regions: ['GB', 'HK', 'MY', 'QA'] },
  { number: '119', regions: ['JP', 'KR', 'TW'] },
  { number: '123', regions: ['CO', 'EG'] },
  { number: '000', regions: ['AU'] },
  { number: '111', regions: ['NZ'] },
  { number: '113', regions: ['NO'] },
  { number: '120', regions: ['CN'] },
  { number: '101', regions: ['IL'] },
  { number: '995', regions: ['SG'] },
  { number: '998', regions: ['AE'] },
  { number: '997', regions: ['SA'] },
  { number: '192', regions: ['BR'] },
  { number: '131', regions: ['CL'] },
  { number: '1669', regions: ['TH'] },
  { number: '103', regions: ['UA'] },
];
