import { CHART_RANGES, CHART_RANGE_LABELS, chartPeriod, type ChartRange } from '@smidgen/core';
import { Suspense, lazy, useState, type ReactElement } from 'react';
import { useDoseChart } from '../../api/patients';
import { Card } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { Loading } from '../../components/Loading';
import { Hint } from '../../components/Text';
import { Select } from '../../forms/SelectField';
import styles from './DoseLine.module.css';

// The chart library is as large as the rest of the portal, so the log does not wait for it.
const DoseLine = lazy(async () => ({ default: (await import('./DoseLine')).DoseLine }));

const RANGES = CHART_RANGES.map((value) => ({ value, label: CHART_RANGE_LABELS[value] }));

export function ChartCard({ linkId }: { linkId: string }): ReactElement {
  const [range, setRange] = useState<ChartRange>('quarter');
  const query = useDoseChart(linkId, chartPeriod(range, new Date()));

  return (
    <Card
      title={`Dose, ${query.data?.chart?.unit ?? 'mg'} protein`}
      hint={query.data?.chart?.reactionCount ? 'A red dot marks a reaction.' : undefined}
      action={
        <Select
          label="Chart period"
          hideLabel
          options={RANGES}
          value={range}
          onPick={({ value }) => setRange(value)}
        />
      }
    >
      <Loaded query={query}>
        {({ chart }) =>
          chart ? (
            <Suspense fallback={<Loading />}>
              <DoseLine chart={chart} />
            </Suspense>
          ) : (
            <div className={styles.chart}>
              <Hint>No doses were logged in this period.</Hint>
            </div>
          )
        }
      </Loaded>
    </Card>
  );
}
