import { RADIUS, SPACE } from '@smidgen/theme';
import type { ReactElement, ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { Inline, Touchable, themedStyles } from '../../components';

/** Three fit across the narrowest phone. With larger text they wrap. */
const TILE_WIDTH = 88;

export function Tiles({ children }: { children: ReactNode }): ReactElement {
  return (
    <Inline wrap align="stretch">
      {children}
    </Inline>
  );
}

interface TileProps {
  onPress?: () => void;
  children: ReactNode;
}

export function Tile({ onPress, children }: TileProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const style = [useStyles().tile, { flexBasis: TILE_WIDTH * fontScale }];

  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {children}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs / 2,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
