import { foodDrawing, paintColor, type Drawing, type Paint } from '@smidgen/theme';
import type { ReactElement } from 'react';

function cssColor(paint: Paint | undefined): string {
  return `light-dark(${paintColor(paint, 'light')}, ${paintColor(paint, 'dark')})`;
}

/** Screen readers skip it, so the text beside it must carry the meaning. */
export function Art({
  drawing,
  width,
}: {
  drawing: Drawing;
  width: number | '100%';
}): ReactElement {
  return (
    <svg width={width} viewBox={`0 0 ${drawing.width} ${drawing.height}`} aria-hidden>
      <g transform={drawing.transform} strokeLinecap="round">
        {drawing.shapes.map(({ fill, stroke, ...shape }, index) => {
          const style = { fill: cssColor(fill), stroke: cssColor(stroke) };
          if ('d' in shape) return <path key={index} {...shape} style={style} />;
          return <circle key={index} {...shape} style={style} />;
        })}
      </g>
    </svg>
  );
}

const FOOD_SIZES = { small: 24, large: 48 };

interface FoodPictureProps {
  food: string;
  size?: keyof typeof FOOD_SIZES;
}

export function FoodPicture({ food, size = 'large' }: FoodPictureProps): ReactElement {
  return <Art drawing={foodDrawing(food)} width={FOOD_SIZES[size]} />;
}
