import { formatDate, formatMoney } from '@entitybook/core/common';
import type { DateFigure, Figure } from '@entitybook/core/taxes';
import { Fact, open, showWorking, type Action } from '@/components';
import { overrideLink } from '../../domain/links';
import { t } from '../../strings';

function overrideAction(figure: Figure | DateFigure): Action | undefined {
  const { slot, override } = figure;
  if (!slot) return undefined;
  const label = override
    ? t('override.change')
    : t('date' in figure ? 'override.date' : 'override.amount');
  return { label, online: true, onPress: () => open(overrideLink(figure, slot)) };
}

/** Opens a figure's working, from which it can be overridden. */
export const showFigure = (figure: Figure | DateFigure) =>
  void showWorking(figure.explain(), overrideAction(figure));

export function FigureFact({ figure, detail }: { figure: Figure | DateFigure; detail?: string }) {
  return (
    <Fact
      label={figure.label}
      value={'date' in figure ? formatDate(figure.date) : formatMoney(figure.amount)}
      detail={figure.override ? t('ownFigure') : detail}
      working={figure.explain()}
      override={overrideAction(figure)}
    />
  );
}
