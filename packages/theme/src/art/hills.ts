import type { Drawing } from './drawing';

const STAR = { light: 'transparent', dark: '#C9D8CF' };
const STEPPING_STONE = { light: '#FFFFFF', dark: '#CFE2D6' };
const STEM = { light: '#44725F', dark: '#7BAF9A' };

/** Growing dots climb to a sprout: by day in light, and at dusk in dark. The sky is left clear. */
export const HILLS: Drawing = {
  width: 390,
  height: 170,
  shapes: [
    { cx: 300, cy: 18, r: 1.2, fill: STAR },
    { cx: 352, cy: 14, r: 1.6, fill: STAR },
    { cx: 372, cy: 42, r: 1.1, fill: STAR },
    { cx: 318, cy: 52, r: 26, fill: { light: '#F3D98B', dark: 'transparent' } },
    { cx: 342, cy: 68, r: 24, fill: { light: 'transparent', dark: '#E3A869' } },
    {
      d: 'M0 128c60-34 120-30 176-44S300 50 390 74v96H0z',
      fill: { light: '#CFE2D6', dark: '#26443A' },
    },
    {
      d: 'M0 150c70-4 130-20 190-34s120-34 200-24v78H0z',
      fill: { light: '#9FC5B3', dark: '#31574A' },
    },
    {
      d: 'M0 170v-8c90 4 170-6 240-22s110-20 150-16v46z',
      fill: { light: '#6FA48E', dark: '#3F6C5B' },
    },
    { cx: 58, cy: 141, r: 4, fill: STEPPING_STONE },
    { cx: 104, cy: 131, r: 6, fill: STEPPING_STONE },
    { cx: 156, cy: 116, r: 9, fill: STEPPING_STONE },
    { cx: 216, cy: 97, r: 13, fill: STEPPING_STONE },
    { d: 'M292 95V62', stroke: STEM, strokeWidth: 3.5 },
    { d: 'M292 76c-14 1-22-7-22-19 14-1 22 7 22 19z', fill: '#5F9681' },
    { d: 'M292 66c0-16 10-25 26-24 0 16-10 25-26 24z', fill: STEM },
  ],
};
