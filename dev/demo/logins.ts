import { SEEDED_PASSWORD } from '../local-api/seed';

export const DEMO_LOGINS = {
  family: { email: 'family@smidgen.example', password: SEEDED_PASSWORD },
  admin: { email: 'admin@riverside.example', password: SEEDED_PASSWORD },
  nurse: { email: 'nurse@riverside.example', password: SEEDED_PASSWORD },
};

export const DEMO_CODES = {
  valid: { code: 'PEAR3467', patientName: 'Zoe Tanaka', birthDate: '2020-05-12' },
  expired: { code: 'DATE9763', patientName: 'Eli Moreau', birthDate: '2018-10-03' },
};
