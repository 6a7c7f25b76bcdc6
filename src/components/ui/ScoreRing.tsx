import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from '@/hooks/useTheme';

import { Text } from './Text';

const STROKE_WIDTH = 4;

interface ScoreRingProps {
  /** Between 0 and 100. */
  score: number;
  size?: number;
}

export function ScoreRing({ score, size = 52 }: ScoreRingProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const centre = size / 2;
  const radius = centre - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const ring = { cx: centre, cy: centre, r: radius, strokeWidth: STROKE_WIDTH, fill: 'none' };
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.score', { score: Math.round(score) })}
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...ring} stroke={colors.line} />
        <Circle
          {...ring}
          stroke={colors.ink}
          strokeLinecap="round"
          strokeDasharray={[(circumference * score) / 100, circumference]}
          transform={`rotate(-90 ${centre} ${centre})`}
        />
      </Svg>
      <Text
        variant="subheading"
        className="font-extrabold"
        style={{ fontSize: size * 0.34 }}
        allowFontScaling={false}
      >
        {Math.round(score)}
      </Text>
    </View>
  );
}
