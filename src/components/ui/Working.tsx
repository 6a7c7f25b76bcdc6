import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

export interface WorkingStep {
  label: string;
  value?: string;
  explanation?: string;
}

/** The steps behind a figure, each with its value and a plain explanation. */
export function WorkingSteps({ steps }: { steps: WorkingStep[] }): ReactElement {
  return (
    <View className="gap-3 rounded-xl bg-soft p-3.5">
      {steps.map(({ label, value, explanation }) => (
        <View key={label} accessible className="gap-0.5">
          <View className="flex-row justify-between gap-3">
            <Text variant="label" className="flex-1 text-ink">
              {label}
            </Text>
            {value ? (
              <Text variant="label" className="max-w-[60%] text-right font-bold text-ink">
                {value}
              </Text>
            ) : null}
          </View>
          {explanation ? (
            <Text variant="caption" className="text-body">
              {explanation}
            </Text>
          ) : null}
        </View>
      ))}
    </View>
  );
}

/** A "Show the working" toggle, placed last in a card. */
export function WorkingDisclosure({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View className={isExpanded ? 'gap-1' : '-mb-3'}>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-11 flex-row items-center justify-between border-t border-line active:opacity-70"
      >
        <Text variant="label">{t(isExpanded ? 'common.hideWorking' : 'common.showWorking')}</Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={16} color="muted" />
      </Pressable>
      {isExpanded && children}
    </View>
  );
}
