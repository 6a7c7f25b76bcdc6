import Shrink from 'lucide-react-native/icons/shrink';
import { memo, type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { MIN_AISLE_WIDTH_M } from '@/domain/floorPlan/buildLayout';
import { generateFloorPlan } from '@/domain/floorPlan/generateFloorPlan';
import type { AisleShape, ShopSize } from '@/domain/floorPlan/types';
import type { IdeaId } from '@/domain/ideas/catalogue';
import { useSettingsStore } from '@/stores/useSettingsStore';
import { formatArea, formatLength } from '@/utils/format';

import { FloorPlanDrawing } from './FloorPlanDrawing';
import { ZoneLegend } from './ZoneLegend';
import { getStyledZones } from './zoneStyles';

interface FloorPlanResultProps extends ShopSize {
  ideaId: IdeaId;
  onResize: (size: ShopSize) => void;
}

export const FloorPlanResult = memo(function FloorPlanResult({
  ideaId,
  widthM,
  depthM,
  onResize,
}: FloorPlanResultProps): ReactElement {
  const { t } = useTranslation();
  const unitSystem = useSettingsStore((state) => state.unitSystem);
  const [chosenShape, setChosenShape] = useState<AisleShape | null>(null);
  const plan = useMemo(
    () => generateFloorPlan(ideaId, { widthM, depthM }),
    [ideaId, widthM, depthM],
  );

  if (!plan.fits) {
    const { requiredSize } = plan;
    return (
      <EmptyState
        icon={Shrink}
        title={t('floorPlan.tooSmall.title')}
        message={t('floorPlan.tooSmall.message', {
          width: formatLength(requiredSize.widthM, unitSystem),
          depth: formatLength(requiredSize.depthM, unitSystem),
          area: formatArea(requiredSize.widthM * requiredSize.depthM, unitSystem),
          aisle: formatLength(MIN_AISLE_WIDTH_M, unitSystem),
        })}
        action={{ label: t('floorPlan.tooSmall.action'), onPress: () => onResize(requiredSize) }}
      />
    );
  }

  const { layouts, omittedZones } = plan;
  const layout = layouts.find(({ shape }) => shape === chosenShape) ?? layouts[0];
  const zones = getStyledZones(ideaId, layout);
  const omittedNames = omittedZones.map((kind) => t(`floorPlan.zones.${kind}`).toLowerCase());
  return (
    <>
      {layouts.length > 1 && (
        <SegmentedControl
          label={t('floorPlan.layoutChoice')}
          options={layouts.map(({ shape }) => ({
            value: shape,
            label: t(`floorPlan.shapes.${shape}`),
          }))}
          value={layout.shape}
          onChange={setChosenShape}
        />
      )}
      <Card className="gap-2 px-3">
        <View className="px-1">
          <Text variant="heading">{formatArea(widthM * depthM, unitSystem)}</Text>
          <Text variant="caption">
            {t('floorPlan.summary', {
              shape: t(`floorPlan.shapes.${layout.shape}`),
              aisle: formatLength(layout.aisleWidthM, unitSystem),
            })}
          </Text>
        </View>
        <FloorPlanDrawing
          size={{ widthM, depthM }}
          layout={layout}
          zones={zones}
          unitSystem={unitSystem}
        />
      </Card>
      {omittedNames.length > 0 && (
        <Notice
          tone="warning"
          message={t('floorPlan.omitted', { zones: omittedNames.join(', ') })}
        />
      )}
      <SectionHeading title={t('floorPlan.legend')} />
      <ZoneLegend zones={zones} unitSystem={unitSystem} />
      <Notice message={t('floorPlan.note')} />
    </>
  );
});
