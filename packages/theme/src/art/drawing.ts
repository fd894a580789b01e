import type { ColorScheme } from '../colors';

/** One colour for both schemes, or one for each. */
export type Paint = string | Record<ColorScheme, string>;

/** An SVG path or circle. Lines have round ends. */
export type Shape = ({ d: string } | { cx: number; cy: number; r: number }) & {
  fill?: Paint;
  stroke?: Paint;
  strokeWidth?: number;
};

/** Artwork as data, so that the app and the portal each draw it with their own SVG elements. */
export interface Drawing {
  width: number;
  height: number;
  /** An SVG transform for all the shapes. */
  transform?: string;
  shapes: Shape[];
}

export function paintColor(paint: Paint | undefined, scheme: ColorScheme): string {
  if (paint === undefined) return 'transparent';
  return typeof paint === 'string' ? paint : paint[scheme];
}
