import { COLORS } from '../colors';
import type { Drawing, Shape } from './drawing';

const SAGE = '#7BAF9A';
const SAGE_SHADE = '#5F9681';
const DEEP_SAGE = { light: '#44725F', dark: '#9FC5B3' };
const TAN = '#E3B27A';
const TAN_SHADE = '#CF9759';
const GOLD = '#F3D98B';
const GOLD_SHADE = '#E9BF62';
const PAPER = { light: '#FFFFFF', dark: '#E6EEE9' };
const PAPER_SHADE = { light: '#DCEBF2', dark: '#BCD0D6' };

/** Sets the shapes in a round patch of sky, in front of a hill. */
function onHill(shapes: Shape[]): Drawing {
  const sky = { cx: 48, cy: 48, r: 48, fill: { light: COLORS.light.tint, dark: COLORS.dark.tint } };
  const hill = {
    d: 'M6.4 72C30 74 60 60 93.3 64A48 48 0 0 1 6.4 72z',
    fill: { light: '#CFE2D6', dark: '#26443A' },
  };
  return { width: 96, height: 96, shapes: [sky, hill, ...shapes] };
}

/** Small pictures for empty states. */
export const PICTURES = {
  sprout: onHill([
    { cx: 66, cy: 29, r: 11, fill: GOLD },
    { d: 'M48 54V35', stroke: DEEP_SAGE, strokeWidth: 3 },
    { d: 'M48 45c-11 1-17-5-17-15 11-1 17 5 17 15z', fill: SAGE },
    { d: 'M48 38c0-12 7-18 19-17 0 12-7 18-19 17z', fill: SAGE_SHADE },
    { d: 'M34 57h28l-3 20a4 4 0 0 1-4 3H41a4 4 0 0 1-4-3z', fill: TAN },
    { d: 'M55 57h7l-3 20a4 4 0 0 1-4 3h-4z', fill: TAN_SHADE },
    { d: 'M34 56h28', stroke: TAN_SHADE, strokeWidth: 7 },
  ]),
  calendar: onHill([
    { d: 'M24 38h48v31a6 6 0 0 1-6 6H30a6 6 0 0 1-6-6z', fill: PAPER },
    { d: 'M30 26h36a6 6 0 0 1 6 6v8H24v-8a6 6 0 0 1 6-6z', fill: SAGE },
    { d: 'M36 21v9M60 21v9', stroke: DEEP_SAGE, strokeWidth: 3.5 },
    { cx: 34, cy: 64, r: 2.5, fill: SAGE },
    { cx: 44, cy: 60, r: 4, fill: SAGE },
    { cx: 58, cy: 54, r: 6.5, fill: GOLD_SHADE },
  ]),
  bell: onHill([
    { cx: 48, cy: 69, r: 6.5, fill: TAN_SHADE },
    { cx: 48, cy: 22, r: 3.5, fill: TAN_SHADE },
    {
      d: 'M48 23c12 0 18 9 18 20 0 11 3 15 6 19 1 2 0 5-3 5H27c-3 0-4-3-3-5 3-4 6-8 6-19 0-11 6-20 18-20z',
      fill: GOLD,
    },
    {
      d: 'M48 23c12 0 18 9 18 20 0 11 3 15 6 19 1 2 0 5-3 5h-8c-2-8-2-15-2-24 0-10-4-17-11-20z',
      fill: GOLD_SHADE,
    },
    { d: 'M20 39c0-6 2-11 6-15M76 39c0-6-2-11-6-15', stroke: SAGE, strokeWidth: 3 },
  ]),
  medicine: onHill([
    { d: 'M31 33h14v5c5 1 8 4 8 9v25a5 5 0 0 1-5 5H28a5 5 0 0 1-5-5V47c0-5 3-8 8-9z', fill: TAN },
    { d: 'M45 38c5 1 8 4 8 9v25a5 5 0 0 1-5 5h-3z', fill: TAN_SHADE },
    { d: 'M31 24h14a3 3 0 0 1 3 3v7H28v-7a3 3 0 0 1 3-3z', fill: SAGE_SHADE },
    { d: 'M23 50h30v18H23z', fill: PAPER },
    { d: 'M38 55v8M34 59h8', stroke: SAGE_SHADE, strokeWidth: 3 },
    { d: 'M58 54h20l-2 20a3 3 0 0 1-3 3H63a3 3 0 0 1-3-3z', fill: PAPER },
    { d: 'M61.5 64h13l-1 10h-11z', fill: GOLD_SHADE },
  ]),
  lock: onHill([
    { d: 'M36 44V34a12 12 0 0 1 24 0v10', stroke: SAGE_SHADE, strokeWidth: 6 },
    {
      d: 'M33 42h30a7 7 0 0 1 7 7v20a7 7 0 0 1-7 7H33a7 7 0 0 1-7-7V49a7 7 0 0 1 7-7z',
      fill: GOLD,
    },
    { d: 'M61 42h2a7 7 0 0 1 7 7v20a7 7 0 0 1-7 7h-8c6-7 7-20 6-34z', fill: GOLD_SHADE },
    { cx: 48, cy: 56, r: 4.5, fill: '#A9713A' },
    { d: 'M48 58v7', stroke: '#A9713A', strokeWidth: 3.5 },
  ]),
  cloud: onHill([
    { cx: 63, cy: 34, r: 13, fill: GOLD },
    { d: 'M29 62a11 11 0 0 1-1-22 16 16 0 0 1 31-1c9-2 16 4 16 12 0 6-5 11-11 11z', fill: PAPER },
    { d: 'M75 51c0 6-5 11-11 11H29c-5 0-8-2-10-6 17 2 44 3 56-5z', fill: PAPER_SHADE },
  ]),
  signpost: onHill([
    { d: 'M48 21v56', stroke: TAN_SHADE, strokeWidth: 5 },
    { d: 'M33 26h32l8 7-8 7H33a3 3 0 0 1-3-3v-8a3 3 0 0 1 3-3z', fill: SAGE },
    { d: 'M63 45H31l-8 7 8 7h32a3 3 0 0 0 3-3v-8a3 3 0 0 0-3-3z', fill: GOLD },
    { d: 'M38 33h20', stroke: PAPER, strokeWidth: 2.5 },
    { d: 'M38 52h20', stroke: TAN_SHADE, strokeWidth: 2.5 },
  ]),
};

export type PictureName = keyof typeof PICTURES;
