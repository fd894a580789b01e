export type FontWeight = 400 | 500 | 600 | 700;

interface TypeStyle {
  size: number;
  line: number;
  weight: FontWeight;
}

/** All in Work Sans. */
export const TYPE = {
  figure: { size: 48, line: 52, weight: 700 },
  display: { size: 36, line: 42, weight: 700 },
  pageTitle: { size: 28, line: 34, weight: 700 },
  title: { size: 22, line: 28, weight: 700 },
  cardTitle: { size: 18, line: 24, weight: 600 },
  large: { size: 18, line: 25, weight: 400 },
  strong: { size: 16, line: 22, weight: 600 },
  body: { size: 16, line: 22, weight: 400 },
  choice: { size: 15, line: 20, weight: 500 },
  label: { size: 14, line: 19, weight: 600 },
  hint: { size: 14, line: 19, weight: 400 },
  fine: { size: 13, line: 18, weight: 400 },
  caption: { size: 12, line: 16, weight: 500 },
  groupLabel: { size: 12, line: 16, weight: 600 },
} satisfies Record<string, TypeStyle>;

export type TypeVariant = keyof typeof TYPE;
