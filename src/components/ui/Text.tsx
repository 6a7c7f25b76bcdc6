import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { mergeClasses } from '@/utils/mergeClasses';

const VARIANTS = {
  hero: 'font-extrabold text-[42px] leading-[48px] tracking-[-1px] text-ink',
  title: 'font-bold text-[27px] leading-[34px] tracking-[-0.5px] text-ink',
  heading: 'font-extrabold text-[21px] leading-[28px] tracking-[-0.3px] text-ink',
  subheading: 'font-bold text-[17px] leading-[23px] text-ink',
  cardTitle: 'font-bold text-[15px] leading-[21px] text-ink',
  body: 'font-regular text-[14px] leading-[21px] text-body',
  strong: 'font-semibold text-[14px] leading-[21px] text-ink',
  label: 'font-semibold text-[13px] leading-[18px] text-muted',
  caption: 'font-regular text-[12.5px] leading-[18px] text-muted',
  overline: 'font-bold text-[11px] uppercase leading-[16px] tracking-[1px] text-muted',
} as const;

const DISPLAY_VARIANTS: TextVariant[] = ['hero', 'title', 'heading'];

type TextVariant = keyof typeof VARIANTS;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
}

export function Text({ variant = 'body', className, ...props }: TextProps): ReactElement {
  return (
    <NativeText
      className={mergeClasses(VARIANTS[variant], className)}
      maxFontSizeMultiplier={
        DISPLAY_VARIANTS.includes(variant) ? MAX_COMPACT_FONT_SCALE : undefined
      }
      {...props}
    />
  );
}
