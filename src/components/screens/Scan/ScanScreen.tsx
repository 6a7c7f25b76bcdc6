import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AreaMap } from '@/components/map/AreaMap';
import { ScanButton } from '@/components/scan/ScanButton';
import { PageTitle } from '@/components/ui/PageTitle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SHADOWS } from '@/constants/shadows';
import type { LatLng } from '@/domain/geo/distance';
import { CATCHMENT_RADIUS_M } from '@/domain/ideas/people';
import { SCAN_RADII_M, STARTING_PIN } from '@/domain/scan/defaults';
import type { RadiusM } from '@/domain/scan/types';
import { useDeviceLocation } from '@/hooks/useDeviceLocation';
import { useFormatDistance } from '@/hooks/useFormatDistance';
import { useLocalities } from '@/hooks/useLocalities';
import { useTabBarInset } from '@/hooks/useTabBarInset';
import { useScanStore } from '@/stores/useScanStore';

import { LocateButton } from './LocateButton';
import { hasLocationNotice, LocationNotice } from './LocationNotice';
import { PinAddress } from './PinAddress';
import { SEARCH_LINK_HEIGHT, SearchLink } from './SearchLink';

const SEARCH_MARGIN = 12;
/** The map runs under the panel's rounded corners. */
const PANEL_RADIUS = 20;
/** In a shorter window, a location notice replaces the title so that the map keeps its room. */
const MIN_TALL_WINDOW_HEIGHT = 740;

export function ScanScreen(): ReactElement {
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  const searchTop = useSafeAreaInsets().top + SEARCH_MARGIN;
  const tabBarInset = useTabBarInset();
  const pin = useScanStore((state) => state.pin) ?? STARTING_PIN;
  const radiusM = useScanStore((state) => state.radiusM);
  const { status, isLocating, locate } = useDeviceLocation();
  const isWindowShort = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
  const [viewCentre, setViewCentre] = useState<LatLng | null>(null);
  const { data: areaNames } = useLocalities(viewCentre ?? pin);
  const request = useMemo(() => ({ ...pin, radiusM }), [pin, radiusM]);
  const walkingRing = useMemo(() => ({ ...pin, radiusM: CATCHMENT_RADIUS_M }), [pin]);

  // The camera follows the pin, except to a position that the user chose on the map itself.
  const [mapPlacement, setMapPlacement] = useState<{ pin: LatLng; focusPin: LatLng } | null>(null);
  const focusPin = mapPlacement?.pin === pin ? mapPlacement.focusPin : pin;

  function placePin(position: LatLng): void {
    setMapPlacement({ pin: position, focusPin });
    useScanStore.setState({ pin: position });
  }

  function selectRadius(nextRadiusM: RadiusM): void {
    setMapPlacement(null);
    useScanStore.setState({ radiusM: nextRadiusM });
  }

  return (
    <View className="flex-1 bg-page">
      <View className="flex-1" style={{ marginBottom: -PANEL_RADIUS }}>
        <AreaMap
          label={t('scan.mapLabel')}
          focus={{ ...focusPin, radiusM }}
          focusKey={focusPin}
          padding={{ top: searchTop + SEARCH_LINK_HEIGHT, bottom: PANEL_RADIUS }}
          pin={pin}
          onPinMove={placePin}
          onCameraIdle={setViewCentre}
          radiusCircle={request}
          walkingRing={walkingRing}
          areaNames={areaNames}
          accessory={<LocateButton isLocating={isLocating} onPress={locate} />}
        />
        <View className="absolute inset-x-4" style={{ top: searchTop }}>
          <SearchLink />
        </View>
      </View>
      <View
        className="max-h-[66%] gap-3 border-t border-line bg-page px-4 pt-4"
        style={[
          SHADOWS.sheet,
          {
            borderTopLeftRadius: PANEL_RADIUS,
            borderTopRightRadius: PANEL_RADIUS,
            paddingBottom: tabBarInset + 14,
          },
        ]}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-3">
          <View>
            {!(isWindowShort && hasLocationNotice(status)) && (
              <PageTitle text={t('scan.title')} accent={t('scan.titleAccent')} />
            )}
            <PinAddress pin={pin} />
          </View>
          <LocationNotice status={status} onLocate={locate} />
          <SegmentedControl
            label={t('scan.radius')}
            options={SCAN_RADII_M.map((value) => ({ value, label: formatDistance(value) }))}
            value={radiusM}
            onChange={selectRadius}
          />
        </ScrollView>
        <ScanButton request={request} label={t('scan.scanSpot')} isDisabled={isLocating} />
      </View>
    </View>
  );
}
