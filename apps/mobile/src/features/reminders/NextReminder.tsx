import {
  dayOf,
  enabledReminders,
  mayDose,
  plannedNotifications,
  todayStatus,
  type NotificationKind,
  type PatientChart,
} from '@smidgen/core';
import { PICTURES, RADIUS, SPACE } from '@smidgen/theme';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, BigAmount, Hero, IconLine, Text, themedStyles } from '../../components';
import { Art } from '../../components/art/Art';
import { useFormats } from '../../services/use-formats';
import { useNow } from '../../services/use-now';
import { useChart } from '../../store';

function whyNone(chart: PatientChart, now: Date): string {
  if (enabledReminders(chart).length === 0) {
    return 'With every reminder off, there is no missed-dose alert either.';
  }
  return mayDose(todayStatus(chart, now))
    ? 'Today’s has passed. The next one is set once today’s dose is logged.'
    : 'Dosing has to wait for now. Reminders come back when it starts again.';
}

/** What is scheduled next, which is later than the usual time after a dose or in a deferral. */
export function NextReminder(): ReactElement {
  const styles = useStyles();
  const chart = useChart();
  const now = useNow();
  const formats = useFormats();
  const planned = useMemo(() => plannedNotifications([chart], now), [chart, now]);
  const next = (kind: NotificationKind): Date | undefined =>
    planned.find((notification) => notification.kind === kind)?.at;
  const reminderAt = next('reminder');
  const alertAt = next('missed');

  if (!reminderAt) {
    return (
      <Hero tone="neutral">
        <Text variant="title">No reminder is coming</Text>
        <Text>{whyNone(chart, now)}</Text>
      </Hero>
    );
  }

  const [digits = '', dayHalf = ''] = formats.time(reminderAt).split(/\s/);
  return (
    <Hero>
      <BigAmount
        above={<Badge label="Next reminder" tone="action" />}
        number={digits}
        unit={dayHalf}
        detail={formats.relativeDay(dayOf(reminderAt), now)}
        picture={
          <View style={styles.frame}>
            <Art drawing={PICTURES.bell} width={92} />
          </View>
        }
      />
      {alertAt && (
        <IconLine icon="alert-circle-outline" variant="hint">
          {`Missed-dose alert: ${formats.when(alertAt, now)}`}
        </IconLine>
      )}
    </Hero>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { padding: SPACE.xs, borderRadius: RADIUS.pill, backgroundColor: colors.card },
}));
