import { SPACE, TARGET, type ColorName } from '@smidgen/theme';
import { useRouter } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Icon, Text, Touchable, themedStyles, type IconName } from '../components';
import { patientHref } from '../hooks/patient-routes';
import { useChart } from '../store';

const TABS = [
  { route: 'index', label: 'Today', icon: 'sunny' },
  { route: 'history', label: 'History', icon: 'stats-chart' },
  { route: 'plan', label: 'Plan', icon: 'clipboard' },
] as const;

// VoiceOver knows tabs only by the bar around them.
const BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const router = useRouter();
  const { patient } = useChart();
  const current = state.routes[state.index]?.name;

  return (
    <View accessibilityRole={BAR_ROLE} style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ route, label, icon }) => (
        <Tab
          key={route}
          label={label}
          icon={route === current ? icon : `${icon}-outline`}
          color={route === current ? 'action' : 'quiet'}
          selected={route === current}
          onPress={() => navigation.navigate(route, { patientId: patient.id })}
        />
      ))}
      <Tab
        label="Reaction"
        icon="medkit"
        color="emergency"
        selected={false}
        onPress={() => router.navigate(patientHref(patient.id, 'reaction'))}
      />
    </View>
  );
}

interface TabProps {
  label: string;
  icon: IconName;
  color: ColorName;
  selected: boolean;
  onPress: () => void;
}

function Tab({ label, icon, color, selected, onPress }: TabProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={selected}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={icon} size={24} color={color} />
      <Text
        variant="caption"
        color={color}
        weight={selected ? 700 : 500}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs / 2,
    minHeight: TARGET.guide,
  },
}));
