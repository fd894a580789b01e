import { createContext } from 'react';
import { useWindowDimensions } from 'react-native';

export const LARGEST_TEXT_SCALE = 2;

/** A part of the screen that does not scroll sets a lower limit, to leave room for the rest. */
export const LargestTextScaleContext = createContext(LARGEST_TEXT_SCALE);

/** What a width or a height of text at the usual size comes to at the phone's text size. */
export function useTextWidth(usualWidth: number): number {
  return usualWidth * Math.min(useWindowDimensions().fontScale, LARGEST_TEXT_SCALE);
}

/** Whether that much text fits across the screen, beside margins and pictures of a fixed width. */
export function useFitsAcross(usualTextWidth: number, fixedWidth: number): boolean {
  return useTextWidth(usualTextWidth) + fixedWidth <= useWindowDimensions().width;
}

// With less room than this for a row's text, what is beside it moves to the next line.
export const NARROWEST_ROW_TEXT = 104;
const ICON_SWITCH_AND_MARGINS_WIDTH = 188;

/** False once large text needs the room of the icons in rows, banners and buttons. */
export function useIconsFit(): boolean {
  return useFitsAcross(NARROWEST_ROW_TEXT, ICON_SWITCH_AND_MARGINS_WIDTH);
}
