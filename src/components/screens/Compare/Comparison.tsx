import truncate from 'lodash/truncate';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { EstimatesNote } from '@/components/ui/EstimatesNote';
import { Notice } from '@/components/ui/Notice';
import { PageTitle } from '@/components/ui/PageTitle';
import { SampleDataNotice } from '@/components/ui/SampleDataNotice';
import { useScreenContentStyle } from '@/components/ui/Screen';
import {
  type ComparedLocation,
  flagHighest,
  haveDifferentRadii,
  measureLocation,
} from '@/domain/compare/comparison';
import { getEntryLabel } from '@/domain/saved/entries';
import type { ScanEntry } from '@/domain/saved/types';
import type { ScanResult } from '@/domain/scan/types';

import { ColumnHeaders } from './ColumnHeaders';
import { CompareTable } from './CompareTable';

const MAX_TITLE_LABEL_LENGTH = 40;

function Verdict({
  locations,
  labels,
}: {
  locations: ComparedLocation[];
  labels: string[];
}): ReactElement {
  const { t } = useTranslation();
  const scores = locations.map(({ bestScore }) => bestScore);
  const bestFlags = flagHighest(scores);
  const leaders = labels.filter((_, index) => bestFlags[index]);
  if (leaders.length === 1)
    return (
      <PageTitle
        text={truncate(leaders[0], {
          length: MAX_TITLE_LABEL_LENGTH,
          separator: ' ',
          omission: '…',
        })}
        accent={t('compare.leaderAccent')}
      />
    );
  const verdict = scores.every((score) => score === null) ? 'noDemand' : 'tie';
  return <PageTitle text={t(`compare.${verdict}`)} accent={t(`compare.${verdict}Accent`)} />;
}

interface ComparisonProps {
  entries: ScanEntry[];
  /** The scan of each entry, in the same order. */
  scans: ScanResult[];
}

export function Comparison({ entries, scans }: ComparisonProps): ReactElement {
  const { t } = useTranslation();
  const locations = useMemo(() => scans.map(measureLocation), [scans]);
  const labels = entries.map(getEntryLabel);
  const sampleScan = scans.find(({ dataSources }) => dataSources.isSample);
  return (
    <ScrollView
      stickyHeaderIndices={[1]}
      contentContainerStyle={[useScreenContentStyle(), { gap: 4 }]}
    >
      <View className="gap-3">
        <Verdict locations={locations} labels={labels} />
        {sampleScan && <SampleDataNotice scan={sampleScan} />}
        {haveDifferentRadii(locations) && (
          <Notice tone="warning" message={t('compare.radiiDiffer')} />
        )}
      </View>
      <ColumnHeaders entries={entries} />
      <View className="gap-3">
        <CompareTable locations={locations} labels={labels} />
        <EstimatesNote />
      </View>
    </ScrollView>
  );
}
