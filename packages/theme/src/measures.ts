export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

/** `inner` is for a shape inside a control or a card. */
export const RADIUS = { inner: 12, control: 14, card: 18, hero: 24, sheet: 24, pill: 999 } as const;

/** The least height of what can be tapped. `guide` is for whatever acts in the Reaction Guide. */
export const TARGET = { least: 44, button: 52, guide: 60, emergency: 88 } as const;

/** How long a control must have been in view before a touch on it counts. */
export const TOUCH_DELAY_MS = 400;
