import times from 'lodash/times';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IdeaIconTile } from '@/components/ideas/IdeaIconTile';
import { ScoreRing } from '@/components/ui/ScoreRing';
import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import {
  type ComparedLocation,
  flagFewestCompetitors,
  flagHighest,
  flagMostPeople,
  haveDifferentRadii,
  TOP_IDEA_COUNT,
} from '@/domain/compare/comparison';
import { useFormatDensity } from '@/hooks/useFormatDensity';
import { formatEstimate, formatInteger } from '@/utils/numbers';

import { CompareGroup, CompareRow } from './CompareRow';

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

function IdeaCell({
  location,
  index,
}: {
  location: ComparedLocation;
  index: number;
}): ReactElement {
  const { t } = useTranslation();
  const idea = location.topIdeas.at(index);
  if (!idea)
    return (
      <Text variant="caption">
        {t(index === 0 ? 'compare.tooFewCustomers' : 'compare.noScore')}
      </Text>
    );
  return (
    <>
      <IdeaIconTile ideaId={idea.id} />
      <Text
        variant="label"
        className="mt-1 text-ink"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {t('compare.rankedIdea', { rank: idea.rank, name: t(`ideaNames.${idea.id}`) })}
      </Text>
      <Text variant="caption">{t('compare.ideaScore', { score: idea.score })}</Text>
    </>
  );
}

interface CompareTableProps {
  locations: ComparedLocation[];
  labels: string[];
}

export function CompareTable(columns: CompareTableProps): ReactElement {
  const { t } = useTranslation();
  const formatDensity = useFormatDensity();
  const { locations } = columns;
  const peopleMeasure = haveDifferentRadii(locations) ? 'density' : 'population';

  return (
    <>
      <CompareGroup title={t('compare.rows.score')}>
        <CompareRow
          {...columns}
          best={{
            flags: flagHighest(locations.map(({ bestScore }) => bestScore)),
            label: t('compare.best.score'),
          }}
          renderCell={({ bestScore }) =>
            bestScore === null ? (
              <Figure value={t('compare.noScore')} />
            ) : (
              <ScoreRing score={bestScore} />
            )
          }
        />
      </CompareGroup>
      <CompareGroup title={t('compare.rows.population')}>
        <CompareRow
          {...columns}
          best={{ flags: flagMostPeople(locations), label: t(`compare.best.${peopleMeasure}`) }}
          renderCell={({ scan: { demographics } }) => (
            <Figure
              value={formatEstimate(demographics.population)}
              detail={formatDensity(demographics.densityPerKm2)}
            />
          )}
        />
      </CompareGroup>
      <CompareGroup title={t('compare.rows.competitors')} note={t('compare.competitorsNote')}>
        <CompareRow
          {...columns}
          best={{ flags: flagFewestCompetitors(locations), label: t('compare.best.competitors') }}
          renderCell={({ scan, mappingLevel }) => (
            <Figure
              value={formatInteger(scan.competitors.length)}
              detail={t(`report.competitors.mapping.${mappingLevel}.label`)}
            />
          )}
        />
      </CompareGroup>
      <CompareGroup title={t('compare.rows.ideas')}>
        {times(TOP_IDEA_COUNT, (index) => (
          <CompareRow
            key={index}
            {...columns}
            renderCell={(location) => <IdeaCell location={location} index={index} />}
          />
        ))}
      </CompareGroup>
    </>
  );
}
