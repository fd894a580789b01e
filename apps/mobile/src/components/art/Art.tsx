import { foodDrawing, paintColor, type Drawing } from '@smidgen/theme';
import { useContext, type ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { SchemeContext } from '../basics/theme';

/** Screen readers skip it, so the text beside it must carry the meaning. */
export function Art({ drawing, width }: { drawing: Drawing; width: DimensionValue }): ReactElement {
  const scheme = useContext(SchemeContext);

  return (
    <View aria-hidden style={{ width, aspectRatio: drawing.width / drawing.height }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${drawing.width} ${drawing.height}`}>
        <G transform={drawing.transform} strokeLinecap="round">
          {drawing.shapes.map(({ fill, stroke, ...shape }, index) => {
            const paints = { fill: paintColor(fill, scheme), stroke: paintColor(stroke, scheme) };
            if ('d' in shape) return <Path key={index} {...shape} {...paints} />;
            return <Circle key={index} {...shape} {...paints} />;
          })}
        </G>
      </Svg>
    </View>
  );
}

const FOOD_SIZES = { small: 26, medium: 36, large: 58 };

interface FoodPictureProps {
  food: string;
  size?: keyof typeof FOOD_SIZES;
}

export function FoodPicture({ food, size = 'large' }: FoodPictureProps): ReactElement {
  return <Art drawing={foodDrawing(food)} width={FOOD_SIZES[size]} />;
}
