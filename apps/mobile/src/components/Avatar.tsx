import { TARGET } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { themedStyles } from './theme';

export function Avatar({ name }: { name: string }): ReactElement {
  const styles = useStyles();
  const [initial] = Array.from(name.toUpperCase());
  return (
    <View aria-hidden style={styles.circle}>
      <Text variant="strong" color="onAction" allowFontScaling={false}>
        {initial}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  circle: {
    width: TARGET.least,
    height: TARGET.least,
    borderRadius: TARGET.least / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.action,
  },
}));
