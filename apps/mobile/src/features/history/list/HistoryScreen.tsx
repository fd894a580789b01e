import { latestItems, type LogFilter } from '@smidgen/core';
import { SPACE } from '@smidgen/theme';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import {
  Banner,
  Column,
  Empty,
  Loading,
  Screen,
  useRefreshControl,
  useLeaveTabs,
  useTopEdge,
} from '../../../components';
import { useShortName } from '../../../hooks/use-short-name';
import { useManualSync } from '../../../hooks/use-manual-sync';
import { useLogStatus, useMonthlyLog } from '../../../store';
import { ExportButton } from '../../export/ExportButton';
import { ReadOnlyBanner } from '../ReadOnlyBanner';
import { useMinute } from '../use-minute';
import { FilterChips } from './FilterChips';
import { ListedItem } from './ListedItem';
import { OverviewCard } from './OverviewCard';

const EMPTY_TITLES: Record<LogFilter, string> = {
  all: 'Nothing logged yet',
  doses: 'No doses yet',
  deferrals: 'No deferrals',
  reactions: 'No reactions',
  missed: 'No missed days',
  plan: 'No plan changes',
};

/** More than a screen holds. Twice as many are read each time that the list nears its end. */
const FIRST_ITEM_COUNT = 20;

export function HistoryScreen(): ReactElement {
  const now = useMinute();
  const leaveTabs = useLeaveTabs();
  const patientName = useShortName();
  const log = useMonthlyLog();
  const { loading, unreadable } = useLogStatus();
  const refreshControl = useRefreshControl(useManualSync());
  const topEdge = useTopEdge();
  const [filter, setFilter] = useState<LogFilter>('all');
  const [count, setCount] = useState(FIRST_ITEM_COUNT);
  const { items, hasMore } = useMemo(
    () => latestItems(log, { filter, count }, now),
    [log, filter, count, now],
  );
  const isLogEmpty = filter === 'all' && items.length === 0;

  function changeFilter(chosen: LogFilter): void {
    setFilter(chosen);
    setCount(FIRST_ITEM_COUNT);
  }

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
      {!isLogEmpty && <OverviewCard />}
      {!isLogEmpty && <FilterChips value={filter} onChange={changeFilter} />}
    </Column>
  );

  return (
    <Screen
      title="History"
      subtitle={patientName}
      onBack={leaveTabs}
      actions={<ExportButton />}
      scroll={false}
    >
      <FlatList
        {...topEdge}
        data={items}
        keyExtractor={({ entry }) => entry.id}
        renderItem={({ item, index }) => (
          <ListedItem item={item} above={items[index - 1]} below={items[index + 1]} now={now} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={loading || unreadable ? null : <NoEntries filter={filter} />}
        ListFooterComponent={loading ? <Loading label="Reading older months…" /> : null}
        onEndReached={() => hasMore && setCount(2 * items.length)}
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
  return <Empty picture="calendar" title={EMPTY_TITLES[filter]} message={message} />;
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.lg,
  },
});
