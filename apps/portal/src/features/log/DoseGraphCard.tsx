import {
  GRAPH_LEGEND,
  GRAPH_RANGES,
  GRAPH_RANGE_LABELS,
  graphPeriod,
  type GraphRange,
} from '@smidgen/core';
import { Suspense, lazy, useState, type ReactElement } from 'react';
import { useDoseGraphs } from '../../api/patient-log';
import { Chips } from '../../components/buttons/Chips';
import { Card } from '../../components/cards/Card';
import { Loaded } from '../../components/feedback/Loaded';
import { Loading } from '../../components/feedback/Loading';
import { Hint } from '../../components/layout/Text';
import { Select } from '../../forms/SelectField';
import styles from './DoseLine.module.css';
import { ReactionMark } from './ReactionMark';

// The chart library is as large as the rest of the portal, so the log does not wait for it.
const DoseLine = lazy(async () => ({ default: (await import('./DoseLine')).DoseLine }));

const RANGES = GRAPH_RANGES.map((value) => ({ value, label: GRAPH_RANGE_LABELS[value] }));

export function DoseGraphCard({ linkId }: { linkId: string }): ReactElement {
  const [range, setRange] = useState<GraphRange>('quarter');
  const query = useDoseGraphs(linkId, graphPeriod(range, new Date()));
  const [foodId, setFoodId] = useState<string>();
  const graphs = query.data?.graphs ?? [];
  const graph = graphs.find(({ food }) => food.id === foodId) ?? graphs[0];

  return (
    <Card
      title={`Dose, ${graph?.unit ?? 'mg'} protein`}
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
      {graph && graphs.length > 1 && (
        <Chips
          label="Food of the chart"
          values={graphs.map(({ food }) => food.id)}
          labelOf={(id) => graphs.find(({ food }) => food.id === id)?.food.name ?? ''}
          selected={graph.food.id}
          onSelect={setFoodId}
        />
      )}
      <Loaded query={query}>
        {() =>
          graph ? (
            <Suspense fallback={<Loading />}>
              <DoseLine graph={graph} />
            </Suspense>
          ) : (
            <div className={styles.chart}>
              <Hint>No doses were logged in this period.</Hint>
            </div>
          )
        }
      </Loaded>
      {graph && <Legend />}
    </Card>
  );
}

function Legend(): ReactElement {
  return (
    <p className={styles.legend} aria-hidden>
      {(['mild', 'serious'] as const).map((kind) => (
        <span key={kind}>
          <svg width={14} height={14} viewBox="-9 -9 18 18">
            <ReactionMark isMild={kind === 'mild'} />
          </svg>
          {GRAPH_LEGEND[kind]}
        </span>
      ))}
      <span>{GRAPH_LEGEND.gaps}</span>
    </p>
  );
}
