import { formatDate } from '@entitybook/core/common';
import { FRANCHISE_TAX_RULE, owesFranchiseTax, type TaxDate } from '@entitybook/core/taxes';
import {
  Button,
  Fact,
  IconButton,
  NotAdvice,
  Notice,
  open,
  Page,
  RowGroup,
  Screen,
  Text,
  useTask,
} from '@/components';
import { newId } from '@/infrastructure/crypto';
import { saveChanges, useToday } from '@/infrastructure/store';
import { markChange, marksFor, type Mark } from '../../domain/filing-marks';
import { dateFormLink, payerLink } from '../../domain/links';
import { t } from '../../strings';
import { FigureFact } from '../components/FigureFact';
import { FranchiseTaxFacts } from '../components/FranchiseTaxFacts';
import { taxDateScreen, type TaxDateProps } from '../components/tax-screen';
import { statusOf } from '../components/TaxDatesSection';

function Marks({ taxDate }: { taxDate: TaxDate }) {
  const today = useToday();
  const { run, busy, error } = useTask();
  const labels: Record<Mark, string> = {
    done: t(taxDate.kind === 'tax_return' ? 'dates.markDone' : 'dates.markPaid'),
    extended: t('dates.markExtended', { date: formatDate(taxDate.extendedDate ?? taxDate.date) }),
    not_applicable: t('dates.markNotApplicable'),
    reopen: t('dates.reopen'),
    reset: t('dates.reset'),
  };
  return (
    <>
      {error && <Notice tone="danger" message={error} />}
      {marksFor(taxDate).map((mark) => (
        <Button
          key={mark}
          online
          disabled={busy}
          variant={mark === 'done' ? 'primary' : 'secondary'}
          label={labels[mark]}
          onPress={() => run(() => saveChanges([markChange(taxDate, mark, today, newId())]))}
        />
      ))}
    </>
  );
}

function TaxDateDetails({ route: { records, payerName }, taxDate }: TaxDateProps) {
  const { title, detail, year, date, ruleDate, amount, filing, state, ruleKey } = taxDate;
  const { label, tone } = statusOf(taxDate, useToday());
  const edit = { online: true, onPress: () => open(dateFormLink(taxDate)) };
  const doneOn = filing?.filedDate && t('dates.doneOn', { date: formatDate(filing.filedDate) });
  const showsFranchiseTax =
    ruleKey.endsWith(FRANCHISE_TAX_RULE) && records && owesFranchiseTax(records, year);
  return (
    <Screen
      title={title}
      subtitle={payerName}
      backTo={payerLink(taxDate.entityId)}
      actions={<IconButton icon="create-outline" label={t('dates.details')} {...edit} />}
    >
      <Page>
        {detail && <Text tone="muted">{detail}</Text>}
        <RowGroup>
          <Fact
            label={t('dates.dueDate')}
            value={formatDate(date)}
            detail={date === ruleDate ? null : t('dates.moved', { date: formatDate(ruleDate) })}
            working={{ title, taxYear: year, ...taxDate.explain() }}
            override={{ label: t('override.date'), ...edit }}
          />
          {amount && <FigureFact figure={amount} />}
          <Fact
            label={t('dates.status')}
            value={label}
            tone={tone}
            detail={state === 'untracked' ? t('dates.untrackedHelp') : doneOn}
          />
          {filing?.notes && <Fact copy label={t('dates.notes')} value={filing.notes} />}
        </RowGroup>
        <Marks taxDate={taxDate} />
        {showsFranchiseTax && <FranchiseTaxFacts records={records} year={year} />}
        <NotAdvice />
      </Page>
    </Screen>
  );
}

export const TaxDateScreen = taxDateScreen(TaxDateDetails);
