import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../basics/Icon';
import { IconLine } from '../basics/IconLine';
import { Column, Inline } from '../basics/Layout';
import { useTextWidth } from '../basics/text-room';
import { GroupLabel } from './Group';

const NARROWEST_TIP = 140;

interface TipsProps {
  label: string;
  tips: { icon: IconName; text: string }[];
}

/** Short pieces of advice in two columns, or in one on a narrow phone or with large text. */
export function Tips({ label, tips }: TipsProps): ReactElement {
  const minWidth = useTextWidth(NARROWEST_TIP);
  return (
    <Column gap="md">
      <GroupLabel>{label}</GroupLabel>
      <Inline wrap gap="md" align="flex-start">
        {tips.map(({ icon, text }) => (
          <View key={text} style={[styles.tip, { minWidth }]}>
            <IconLine icon={icon} iconColor="action">
              {text}
            </IconLine>
          </View>
        ))}
      </Inline>
    </Column>
  );
}

const styles = StyleSheet.create({ tip: { flexGrow: 1, flexBasis: '40%' } });
