import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardSegment } from '../../components/Card';
import { StatusMessage } from '../../components/EmptyState';
import { ActionRow, InfoRow } from '../../components/ListRow';
import { VirtualList } from '../../components/VirtualList';
import { TONES } from '../../theme/colors';

type RowOutcome = 'done' | 'cancelled' | 'failed';
type OverallOutcome = RowOutcome | 'partlyFailed';

export interface ResultRow {
  outcome: RowOutcome;
  title: string;
  /** The non-empty lines are shown. */
  detailLines: (string | false | null)[];
  hasWarning?: boolean;
  onPress?: () => void;
}

const OUTCOME_APPEARANCE = {
  done: { icon: 'folder-zip-outline', tone: 'accent' },
  cancelled: { icon: 'stop-circle-outline', tone: 'neutral' },
  partlyFailed: { icon: 'alert-outline', tone: 'warning' },
  failed: { icon: 'alert-circle-outline', tone: 'error' },
} as const;

export function countDoneRows(rows: readonly ResultRow[]): number {
  return rows.filter((row) => row.outcome === 'done').length;
}

function getOverallOutcome(rows: readonly ResultRow[]): OverallOutcome {
  if (rows.some((row) => row.outcome === 'failed')) {
    return countDoneRows(rows) > 0 ? 'partlyFailed' : 'failed';
  }
  return rows.some((row) => row.outcome === 'cancelled') ? 'cancelled' : 'done';
}

function hasFailureOrWarning(row: ResultRow): boolean {
  return row.outcome === 'failed' || row.hasWarning === true;
}

function ResultRowView({ row }: { row: ResultRow }): ReactNode {
  const { icon, tone } = OUTCOME_APPEARANCE[row.hasWarning ? 'partlyFailed' : row.outcome];
  const color = TONES[tone].content;
  const props = {
    icon,
    iconColor: color,
    title: row.title,
    detail: row.detailLines.filter(Boolean).join('\n'),
    detailColor: hasFailureOrWarning(row) ? color : undefined,
  };
  return row.onPress ? <ActionRow {...props} onPress={row.onPress} /> : <InfoRow {...props} />;
}

interface ResultListProps {
  rows: ResultRow[];
  titles: Record<OverallOutcome, string>;
  summary: string;
}

/** The outcome of a backup or restore, with failures and warnings first. */
export function ResultList({ rows, titles, summary }: ResultListProps): ReactNode {
  const outcome = getOverallOutcome(rows);
  return (
    <VirtualList
      items={[
        ...rows.filter(hasFailureOrWarning),
        ...rows.filter((row) => !hasFailureOrWarning(row)),
      ]}
      getItemKey={(_row, index) => String(index)}
      itemGap={0}
      header={
        <View style={styles.header}>
          <StatusMessage {...OUTCOME_APPEARANCE[outcome]} title={titles[outcome]} body={summary} />
        </View>
      }
      renderItem={(row, index) => (
        <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          <ResultRowView row={row} />
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: 16 } });
