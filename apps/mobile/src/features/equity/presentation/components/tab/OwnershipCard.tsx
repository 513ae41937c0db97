import { formatNumber, formatPercent } from '@entitybook/core/common';
import { ownershipView, usesPercentages, type Stake } from '@entitybook/core/equity';
import { StyleSheet, View } from 'react-native';
import { Card, Column, Inline, open, Text, Touchable } from '@/components';
import { usePalette } from '@/infrastructure/theme';
import { linkIn, stakeLink } from '../../../domain/links';
import { t } from '../../../strings';
import type { CapTableView } from '../../hooks/useCapTableView';
import { Donut } from '../charts/Donut';
import { BasisPicker } from './ViewControls';

const MOST_SLICES = 8;
const LONGEST_LARGE_TOTAL = 11;
const OTHERS = 'others';

/** The largest stakes, then everyone else as one. */
function slicesOf(stakes: readonly Stake[]): readonly Stake[] {
  if (stakes.length <= MOST_SLICES) return stakes;
  const bySize = [...stakes].sort((a, b) => b.shares - a.shares);
  const rest = bySize.slice(MOST_SLICES - 1);
  const others: Stake = {
    kind: 'holder',
    id: OTHERS,
    name: t('ownership.others', { count: rest.length }),
    shares: rest.reduce((sum, { shares }) => sum + shares, 0),
    percent: rest.reduce((sum, { percent }) => sum + percent, 0),
  };
  return [...bySize.slice(0, MOST_SLICES - 1), others];
}

export function OwnershipCard({ state }: { state: CapTableView }) {
  const { records, asOf, basis, setView } = state;
  const { series } = usePalette();
  const { total, stakes } = ownershipView(records, asOf, basis);
  const showsCounts = !usesPercentages(records);
  const slices = slicesOf(stakes).map((stake, index) => ({ ...stake, color: series[index]! }));
  const inWords = slices.map(({ name, percent }) => `${name} ${formatPercent(percent)}`).join(', ');
  const figure = formatNumber(showsCounts ? total : stakes.length);

  const show = (stake: Stake) => {
    if (!showsCounts) open(linkIn(records, 'owners'));
    else if (stake.id === OTHERS) setView('holders');
    else open(stakeLink(records, stake));
  };

  return (
    <Card testID="ownership">
      <Donut label={t('ownership.chart', { stakes: inWords })} slices={slices}>
        <Text
          variant={figure.length > LONGEST_LARGE_TOTAL ? 'label' : 'section'}
          maxFontSizeMultiplier={1}
        >
          {figure}
        </Text>
        <Text variant="meta" maxFontSizeMultiplier={1.3}>
          {showsCounts ? t(`basis.${basis}`) : t('ownership.owners', { count: stakes.length })}
        </Text>
      </Donut>
      {showsCounts && <BasisPicker state={state} />}
      {slices.length === 0 && (
        <Text tone="muted" align="center">
          {t('ownership.none')}
        </Text>
      )}
      <Column gap="none">
        {slices.map((slice) => (
          <Touchable key={slice.id} onPress={() => show(slice)}>
            <Inline>
              <View style={[styles.swatch, { backgroundColor: slice.color }]} />
              <Inline grow wrap spread style={styles.words}>
                <Text variant="label">{slice.name}</Text>
                {showsCounts && <Text variant="meta">{formatNumber(slice.shares)}</Text>}
              </Inline>
              <Text variant="strong" align="right" style={styles.percent}>
                {formatPercent(slice.percent)}
              </Text>
            </Inline>
          </Touchable>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 12, height: 12, borderRadius: 4 },
  words: { rowGap: 0 },
  percent: { minWidth: 64, flexShrink: 0 },
});
