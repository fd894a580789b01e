/** The logo: three growing dots on a rounded tile, drawn in a square of side `size`. */
export const MARK = {
  size: 72,
  cornerRadius: 18,
  dots: [
    { cx: 17.5, cy: 52, r: 4 },
    { cx: 30.5, cy: 43, r: 6.8 },
    { cx: 47.5, cy: 27.5, r: 11.2 },
  ],
} as const;
