import { daysBetween, formatDate, formatNumber, type IsoDate } from '@entitybook/core/common';
import type { Tranche } from '@entitybook/core/equity';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { Column, Inline, Text } from '@/components';
import { usePalette } from '@/infrastructure/theme';
import { t } from '../../../strings';

const HEIGHT = 120;
const INSET = 6;
const FLOOR = HEIGHT - INSET;

interface VestingCurveProps {
  start: IsoDate;
  today: IsoDate;
  /** At least one, in order. */
  tranches: readonly Tranche[];
}

const totalOf = (tranches: readonly Tranche[]) =>
  tranches.reduce((sum, { shares }) => sum + shares, 0);

/** A staircase of the running total, filled in up to today. */
export function VestingCurve({ start, today, tranches }: VestingCurveProps) {
  const { tones, border, card } = usePalette();
  const [width, setWidth] = useState(0);
  const end = tranches[tranches.length - 1]!.date;
  const past = tranches.filter(({ date }) => date <= today);
  const total = totalOf(tranches);

  const span = Math.max(1, daysBetween(start, end));
  const x = (date: IsoDate) =>
    INSET + Math.min(1, Math.max(0, daysBetween(start, date) / span)) * (width - 2 * INSET);
  const rise = (shares: number) => (shares / total) * (FLOOR - INSET);
  const stairs = (steps: readonly Tranche[]) =>
    `M${INSET} ${FLOOR}${steps.map(({ date, shares }) => `H${x(date)}v${-rise(shares)}`).join('')}`;
  const soFar = `${stairs(past)}H${x(today)}`;
  const label = t('grant.curve', {
    vested: formatNumber(totalOf(past)),
    total: formatNumber(total),
    date: formatDate(end),
  });

  return (
    <Column gap="xs">
      <View
        accessible
        role="img"
        aria-label={label}
        style={{ height: HEIGHT }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            <Path d={`${soFar}V${FLOOR}Z`} fill={tones.accent.tint} />
            <Line x1={INSET} x2={width - INSET} y1={FLOOR} y2={FLOOR} stroke={border} />
            <Path d={stairs(tranches)} fill="none" stroke={tones.neutral.fill} strokeWidth={1.5} />
            <Path d={soFar} fill="none" stroke={tones.accent.text} strokeWidth={2.5} />
            <Circle
              cx={x(today)}
              cy={FLOOR - rise(totalOf(past))}
              r={5}
              fill={tones.accent.text}
              stroke={card}
              strokeWidth={2}
            />
          </Svg>
        )}
      </View>
      <Inline spread>
        <Text variant="meta">{formatDate(start)}</Text>
        <Text variant="meta">{formatDate(end)}</Text>
      </Inline>
    </Column>
  );
}
