export const ODD_VALUES = [
  null,
  true,
  {},
  '',
  'a NUL \0 in the middle',
  '\ud83e',
  'x'.repeat(3000),
  -1,
  0.5,
  5e-324,
  2 ** 53 - 1,
  1e308,
  '2027-02-30',
  '0000-01-01',
  '2027-02-30T25:61:00Z',
  '9999-12-31T23:59:59Z',
  '1900-01-01T00:00:00+23:59',
  '2199-12-31T23:59:59-23:59',
];

/** A copy of the value for each of its fields, however deep, with that one field replaced. */
export function withEachFieldAs(odd, value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.keys(value).flatMap((key) =>
    [odd, ...withEachFieldAs(odd, value[key])].map((replacement) =>
      Object.assign(structuredClone(value), { [key]: replacement }),
    ),
  );
}
