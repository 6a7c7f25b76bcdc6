import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScoreRing } from '@/components/ui/ScoreRing';
import { Text } from '@/components/ui/Text';
import {
  type ComparedLocation,
  flagFewestCompetitors,
  flagHighest,
  flagMostPeople,
  haveDifferentRadii,
} from '@/domain/compare/comparison';
import { useFormatDensity } from '@/hooks/useFormatDensity';
import { formatEstimate, formatInteger } from '@/utils/numbers';

import { type CompareCell, CompareRow } from './CompareRow';

function Figure({ value, detail }: { value: string; detail?: string }): ReactElement {
  return (
    <>
      <Text variant="heading" className="text-[19px]" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      {detail && <Text variant="caption">{detail}</Text>}
    </>
  );
}

function TopIdeas({ topIdeas }: Pick<ComparedLocation, 'topIdeas'>): ReactElement {
  const { t } = useTranslation();
  if (topIdeas.length === 0) return <Text variant="caption">{t('compare.tooFewCustomers')}</Text>;
  return (
    <View className="gap-1">
      {topIdeas.map(({ id, rank, score }) => (
        <View key={id} className="min-h-[54px]">
          <Text variant="label" className="text-ink" maxFontSizeMultiplier={1.15}>
            {t('compare.rankedIdea', { rank, name: t(`ideaNames.${id}`) })}
          </Text>
          <Text variant="caption">{t('compare.ideaScore', { score })}</Text>
        </View>
      ))}
    </View>
  );
}

interface CompareTableProps {
  locations: ComparedLocation[];
  labels: string[];
}

export function CompareTable({ locations, labels }: CompareTableProps): ReactElement {
  const { t } = useTranslation();
  const formatDensity = useFormatDensity();
  const buildCells = (
    renderContent: (location: ComparedLocation) => ReactNode,
    bestFlags: boolean[] = [],
  ): CompareCell[] =>
    locations.map((location, index) => ({
      locationLabel: labels[index],
      content: renderContent(location),
      isBest: bestFlags[index],
    }));

  return (
    <>
      <CompareRow
        title={t('compare.rows.score')}
        bestLabel={t('compare.best.score')}
        cells={buildCells(
          ({ bestScore }) =>
            bestScore === null ? (
              <Figure value={t('compare.noScore')} />
            ) : (
              <ScoreRing score={bestScore} />
            ),
          flagHighest(locations.map(({ bestScore }) => bestScore)),
        )}
      />
      <CompareRow
        title={t('compare.rows.population')}
        bestLabel={t(
          haveDifferentRadii(locations) ? 'compare.best.density' : 'compare.best.population',
        )}
        cells={buildCells(
          ({ scan: { demographics } }) => (
            <Figure
              value={formatEstimate(demographics.population)}
              detail={formatDensity(demographics.densityPerKm2)}
            />
          ),
          flagMostPeople(locations),
        )}
      />
      <CompareRow
        title={t('compare.rows.competitors')}
        bestLabel={t('compare.best.competitors')}
        note={t('compare.competitorsNote')}
        cells={buildCells(
          ({ scan, mappingLevel }) => (
            <Figure
              value={formatInteger(scan.competitors.length)}
              detail={t(`report.competitors.mapping.${mappingLevel}.label`)}
            />
          ),
          flagFewestCompetitors(locations),
        )}
      />
      <CompareRow
        title={t('compare.rows.ideas')}
        cells={buildCells(({ topIdeas }) => (
          <TopIdeas topIdeas={topIdeas} />
        ))}
      />
    </>
  );
}
