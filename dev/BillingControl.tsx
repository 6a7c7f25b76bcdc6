import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import { refreshEntitlement } from '@/stores/useEntitlementStore';

import { FAKE_BILLING_MODES, type FakeBillingMode, useFakeBillingMode } from './billing.fake';

/** Switches the fake store's mode. The dev entry points add it to the end of Settings. */
export function BillingControl(): ReactElement {
  const { billing } = useServices();
  const selectedMode = useFakeBillingMode();

  const selectMode = (mode: FakeBillingMode): void => {
    useFakeBillingMode.setState(mode);
    void refreshEntitlement(billing);
  };

  return (
    <Card testID="billing-control" className="gap-1 border-dashed">
      <Text variant="cardTitle">Test store (development only)</Text>
      <Text variant="caption">Choose how the store answers. No money moves.</Text>
      <View role="radiogroup" aria-label="Test store" className="flex-row flex-wrap gap-x-2">
        {FAKE_BILLING_MODES.map((mode) => (
          <Chip
            key={mode}
            label={mode}
            isSelected={mode === selectedMode}
            onPress={() => selectMode(mode)}
          />
        ))}
      </View>
    </Card>
  );
}
