export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const RADIUS = { badge: 6, chip: 8, control: 12, card: 16, sheet: 24 } as const;

/** The least height of what can be tapped. `guide` is for whatever acts in the Reaction Guide. */
export const TARGET = { least: 44, button: 52, guide: 60, emergency: 88 } as const;
