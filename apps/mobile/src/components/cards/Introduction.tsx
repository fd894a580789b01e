import { PICTURES, type PictureName } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { Art } from '../art/Art';
import { Hint, Text } from '../basics/Text';
import { TextBesidePicture } from './Hero';

interface IntroductionProps {
  picture: PictureName;
  title: string;
  message: string;
}

/** The head of a form: what it is for, beside a small picture. */
export function Introduction({ picture, title, message }: IntroductionProps): ReactElement {
  return (
    <TextBesidePicture picture={<Art drawing={PICTURES[picture]} width={88} />}>
      <Text variant="cardTitle">{title}</Text>
      <Hint>{message}</Hint>
    </TextBesidePicture>
  );
}
