import { expect, test } from 'vitest';
import { clinicDetailsSchema, npiSchema } from './clinic';

test.each(['1234567893', '1234 567 893', '123-456-7893'])('the NPI %s is accepted', (typed) => {
  expect(npiSchema.parse(typed)).toBe('1234567893');
});

test.each([
  ['1234567890', 'check digit'],
  ['2134567893', 'check digit'],
  ['123456789', '10 digits'],
  ['12345678ab', '10 digits'],
])('the NPI %s is refused for its %s', (typed, cause) => {
  expect(npiSchema.safeParse(typed).error.issues).toMatchObject([
    { message: expect.stringContaining(cause) },
  ]);
});

test.each([
  ['(555) 010-0142', true],
  ['+44 20 7946 0958', true],
  ['555.010.0142', true],
  ['call us', false],
  ['(((-)))', false],
  ['555-0142 or 555-0143', false],
])('whether %s can be a clinic’s phone number: %s', (phone, accepted) => {
  expect(clinicDetailsSchema.safeParse({ name: 'Riverside', phone }).success).toBe(accepted);
});
