import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FoodPicture } from '../art/Art';
import { Circle } from '../basics/Circle';
import { Column, Inline } from '../basics/Layout';
import { Hint, Text } from '../basics/Text';
import { useFitsAcross } from '../basics/text-room';

interface AmountProps {
  /** Already formatted, such as "1.5". */
  number: string;
  /** What follows the number, such as "mL of mix B". Its first word stays on the number's line. */
  unit: string;
  /** The line beneath, such as "Peanut · 20 mg protein". */
  detail?: string;
  /** A badge or a heading. */
  above?: ReactNode;
}

interface BigAmountProps extends AmountProps {
  /** How to give it, in bold under the detail, such as "3 × 1 mg capsules". */
  instruction?: string;
  /** A quiet last line. */
  note?: string;
  /** A ring or a food, at the right. It is left out where the amount needs its room. */
  picture?: ReactNode;
  /** Goes under the picture, or under the text when no picture shows. */
  caption?: string;
}

const DIGIT_WIDTH = 30;
const LETTER_WIDTH = 14;
const MARGINS_WIDTH = 72;
const PICTURE_AND_MARGINS_WIDTH = 188;

/** The biggest figure on a screen: what the parent measures. */
export function BigAmount({
  number,
  unit,
  detail,
  above,
  instruction,
  note,
  picture,
  caption,
}: BigAmountProps): ReactElement {
  const longestWord = Math.max(...unit.split(' ').map((word) => word.length));
  // The unit may take two lines beside the number, but no more.
  const unitLine = Math.max(longestWord, unit.length / 2);
  const amountWidth = number.length * DIGIT_WIDTH + unitLine * LETTER_WIDTH;
  const showsPicture = useFitsAcross(amountWidth, PICTURE_AND_MARGINS_WIDTH) && Boolean(picture);
  // The number is large already, so it grows with the text size only where its unit still fits.
  const numberMayGrow = useFitsAcross(amountWidth, MARGINS_WIDTH);

  return (
    <Inline gap="md">
      <Column gap="xs" fill>
        {above}
        <Inline accessible align="baseline">
          <Text variant="figure" allowFontScaling={numberMayGrow} style={styles.number}>
            {number}
          </Text>
          <Text variant="title" weight={600}>
            {unit}
          </Text>
        </Inline>
        {Boolean(detail) && <Text>{detail}</Text>}
        {Boolean(instruction) && <Text variant="strong">{instruction}</Text>}
        {Boolean(note) && <Hint>{note}</Hint>}
        {!showsPicture && Boolean(caption) && <Text variant="label">{caption}</Text>}
      </Column>
      {showsPicture && (
        <Column gap="xs" align="center" style={styles.picture}>
          {picture}
          {Boolean(caption) && (
            <Text variant="fine" weight={600} align="center">
              {caption}
            </Text>
          )}
        </Column>
      )}
    </Inline>
  );
}

const NARROWEST_ROW_TEXT = 130;
const ROW_PICTURE_AND_MARGINS_WIDTH = 136;

/** One of several foods in a dose. Its picture is left out where large text needs the room. */
export function FoodAmountRow({
  food,
  number,
  unit,
  detail,
  above,
}: AmountProps & { food: string }): ReactElement {
  const showsPicture = useFitsAcross(NARROWEST_ROW_TEXT, ROW_PICTURE_AND_MARGINS_WIDTH);

  return (
    <Inline accessible gap="md">
      {showsPicture && (
        <Circle tone="plain" size={52}>
          <FoodPicture food={food} size="medium" />
        </Circle>
      )}
      <Column fill>
        {above}
        <Text variant="title">
          {number}
          <Text variant="strong" weight={500}>{` ${unit}`}</Text>
        </Text>
        {Boolean(detail) && <Hint>{detail}</Hint>}
      </Column>
    </Inline>
  );
}

const styles = StyleSheet.create({ number: { flexShrink: 0 }, picture: { maxWidth: '40%' } });
