import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { UNIT_SYSTEMS } from '@/domain/geo/units';
import { THEME_PREFERENCES, useSettingsStore } from '@/stores/useSettingsStore';

export function PreferencesCard(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettingsStore();
  return (
    <Card className="gap-2">
      <Text variant="strong">{t('settings.units.label')}</Text>
      <SegmentedControl
        label={t('settings.units.label')}
        options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`settings.units.${value}`) }))}
        value={settings.unitSystem}
        onChange={(unitSystem) => useSettingsStore.setState({ unitSystem })}
      />
      <Text variant="strong" className="mt-2">
        {t('settings.theme.label')}
      </Text>
      <SegmentedControl
        label={t('settings.theme.label')}
        options={THEME_PREFERENCES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
        value={settings.theme}
        onChange={(theme) => useSettingsStore.setState({ theme })}
      />
    </Card>
  );
}
