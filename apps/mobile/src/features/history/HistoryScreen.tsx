import { matchesFilter, type LogFilter } from '@smidgen/core';
import { SPACE } from '@smidgen/theme';
import { useRouter } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Banner, Column, Empty, Loading, Screen, useRefreshControl } from '../../components';
import { useSyncOnPull } from '../../hooks/use-sync-on-pull';
import { useNow } from '../../services/use-now';
import { useChart, useHistory } from '../../store';
import { ExportButton } from '../export/ExportButton';
import { DayGroup, groupByDay } from './DayGroup';
import { DoseChartCard } from './DoseChartCard';
import { FilterChips } from './FilterChips';
import { ReadOnlyBanner } from './ReadOnlyBanner';
import { useLogItems } from './use-log-items';

const EMPTY_TITLES: Record<LogFilter, string> = {
  all: 'Nothing logged yet',
  doses: 'No doses yet',
  deferrals: 'No deferrals',
  reactions: 'No reactions',
  missed: 'No missed days',
  plan: 'No plan changes',
};

export function HistoryScreen(): ReactElement {
  const now = useNow();
  const router = useRouter();
  const { patient } = useChart();
  const { entries, loading, unreadable } = useHistory();
  const refreshControl = useRefreshControl(useSyncOnPull());
  const [filter, setFilter] = useState<LogFilter>('all');
  const items = useLogItems(entries);
  const days = useMemo(
    () => groupByDay(items.filter(({ entry }) => matchesFilter(entry, filter))),
    [items, filter],
  );

  const header = (
    <Column gap="lg">
      <ReadOnlyBanner />
      {unreadable && (
        <Banner
          tone="caution"
          title="Part of the log can’t be read"
          message="Some entries may be missing here. Connect and pull down to fetch them again."
        />
      )}
      {items.length > 0 && <DoseChartCard entries={entries} />}
      {items.length > 0 && <FilterChips value={filter} onChange={setFilter} />}
    </Column>
  );

  return (
    <Screen
      title="History"
      subtitle={patient.name}
      onBack={() => router.dismissTo('/')}
      actions={<ExportButton />}
      scroll={false}
    >
      <FlatList
        data={days}
        keyExtractor={({ day }) => day}
        renderItem={({ item }) => <DayGroup {...item} now={now} />}
        ListHeaderComponent={header}
        ListEmptyComponent={
          loading || unreadable ? null : <NoEntries filter={items.length > 0 ? filter : 'all'} />
        }
        ListFooterComponent={loading ? <Loading label="Reading older months…" /> : null}
        initialNumToRender={5}
        windowSize={7}
        refreshControl={refreshControl}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

function NoEntries({ filter }: { filter: LogFilter }): ReactElement {
  const message =
    filter === 'all'
      ? 'Log a dose from Today. Doses, deferrals and reactions all show up here.'
      : 'Choose All to see the rest of the log.';
  return <Empty icon="calendar-clear-outline" title={EMPTY_TITLES[filter]} message={message} />;
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    gap: SPACE.lg,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.lg,
  },
});
