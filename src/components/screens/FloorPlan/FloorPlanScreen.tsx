import Ruler from 'lucide-react-native/icons/ruler';
import { type ReactElement, useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IdeaLoader } from '@/components/ideas/IdeaLoader';
import { PremiumGate } from '@/components/premium/PremiumGate';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { TOLERANCE_M } from '@/domain/floorPlan/geometry';
import { getTypicalSize, MAX_SIDE_M, MIN_SIDE_M, parseSide } from '@/domain/floorPlan/shopSize';
import type { ShopSize } from '@/domain/floorPlan/types';
import { METRES_PER_UNIT, type UnitSystem } from '@/domain/geo/units';
import type { IdeaId } from '@/domain/ideas/catalogue';
import { useSettingsStore } from '@/stores/useSettingsStore';
import { formatLength } from '@/utils/format';

import { FloorPlanResult } from './FloorPlanResult';

const SIDES = ['width', 'depth'] as const;

type SizeText = Record<(typeof SIDES)[number], string>;

/** Rounds up to a tenth of a metre or a whole foot, so that a required size still fits. */
function toSizeText({ widthM, depthM }: ShopSize, unitSystem: UnitSystem): SizeText {
  const stepsPerUnit = unitSystem === 'metres' ? 10 : 1;
  const toText = (lengthM: number): string => {
    const length = (lengthM - TOLERANCE_M) / METRES_PER_UNIT[unitSystem];
    return String(Math.ceil(length * stepsPerUnit) / stepsPerUnit);
  };
  return { width: toText(widthM), depth: toText(depthM) };
}

function FloorPlan({ ideaId }: { ideaId: IdeaId }): ReactElement {
  const { t } = useTranslation();
  const unitSystem = useSettingsStore((state) => state.unitSystem);
  const [text, setText] = useState(() => toSizeText(getTypicalSize(ideaId), unitSystem));
  const setSize = useCallback(
    (size: ShopSize) => setText(toSizeText(size, unitSystem)),
    [unitSystem],
  );
  // The search takes longer than a frame, so the fields update before the drawing does.
  const deferredText = useDeferredValue(text);
  const widthM = parseSide(deferredText.width, unitSystem).value;
  const depthM = parseSide(deferredText.depth, unitSystem).value;
  const limits = {
    min: formatLength(MIN_SIDE_M, unitSystem),
    max: formatLength(MAX_SIDE_M, unitSystem),
  };

  return (
    <Screen>
      <Header title={t('floorPlan.title')} subtitle={t(`ideaNames.${ideaId}`)} />
      <ScreenScrollView>
        <View className="flex-row gap-3">
          {SIDES.map((side) => {
            const { error } = parseSide(text[side], unitSystem);
            return (
              <TextField
                key={side}
                className="flex-1"
                label={t(`floorPlan.${side}`)}
                suffix={t(`floorPlan.unitSuffix.${unitSystem}`)}
                keyboardType="decimal-pad"
                value={text[side]}
                onChangeText={(value) => setText({ ...text, [side]: value })}
                error={error && t(`floorPlan.errors.${error}`, limits)}
              />
            );
          })}
        </View>
        {widthM !== undefined && depthM !== undefined ? (
          <FloorPlanResult ideaId={ideaId} widthM={widthM} depthM={depthM} onResize={setSize} />
        ) : (
          <EmptyState
            icon={Ruler}
            title={t('floorPlan.invalid.title')}
            message={t('floorPlan.invalid.message')}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

export function FloorPlanScreen(): ReactElement {
  return (
    <PremiumGate feature="floorPlan">
      <IdeaLoader>{({ idea }) => <FloorPlan ideaId={idea.id} />}</IdeaLoader>
    </PremiumGate>
  );
}
