import { Children, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { splitScriptRuns } from '@/text/script-runs';
import type { ColorRole } from '@/theme/colors';
import { useTheme } from '@/theme/theme-context';
import { createTextStyle, getHanFontFamily, type TextVariant } from '@/theme/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'left' | 'center' | 'right';
  /** Replaces the variant's size before scaling. */
  fontSize?: number;
  /** Ignores type size and system scaling, for text drawn inside a fixed shape. */
  isFixedSize?: boolean;
}

const UNSCALED = { reading: 1, interface: 1 };

/** `fontFamily` takes one name and has no fallback list, so each Chinese run gets its own `Text`. */
function applyHanFont(children: ReactNode, fontFamily: string): ReactNode {
  return Children.map(children, (child) =>
    typeof child === 'string'
      ? splitScriptRuns(child).map((run, index) =>
          run.isChinese ? (
            <Text key={index} style={{ fontFamily }} accessibilityLanguage="zh">
              {run.text}
            </Text>
          ) : (
            run.text
          ),
        )
      : child,
  );
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  fontSize,
  isFixedSize,
  style,
  children,
  ...textProps
}: AppTextProps) {
  const { colors, textScales } = useTheme();
  const hanFontFamily = getHanFontFamily(variant);
  return (
    <Text
      allowFontScaling={false}
      {...textProps}
      style={[
        createTextStyle(variant, isFixedSize ? UNSCALED : textScales, fontSize),
        { color: colors[color], textAlign: align, includeFontPadding: false },
        style,
      ]}
    >
      {hanFontFamily ? applyHanFont(children, hanFontFamily) : children}
    </Text>
  );
}
