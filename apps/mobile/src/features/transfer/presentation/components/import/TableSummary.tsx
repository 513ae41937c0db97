import type { Question, TablePreview } from '@entitybook/core/transfer/tables';
import {
  Card,
  ChipRow,
  Column,
  Disclosure,
  Notice,
  Row,
  RowGroup,
  Segmented,
  Text,
} from '@/components';
import type { TableSource } from '../../../data/sources';
import { t } from '../../../strings';
import type { TableEditor } from '../../hooks/useTablePreview';
import { ColumnMatches } from './ColumnMatches';
import { MissingRows } from './MissingRows';
import { PlanNotice } from './PreviewFrame';

const MOST_SKIPPED_LISTED = 100;

function QuestionCard({
  question,
  onAnswer,
}: {
  question: Question;
  onAnswer: (value: string) => void;
}) {
  const { text, options, answer } = question;
  return (
    <Card tone={answer ? undefined : 'warning'}>
      <Column gap="sm">
        <Text variant="strong">{text}</Text>
        <Segmented label={text} choices={options} value={answer ?? ''} onChange={onAnswer} />
      </Column>
    </Card>
  );
}

interface TableSummaryProps {
  source: TableSource;
  preview: TablePreview;
  editor: TableEditor;
}

/** All that concerns the file as a whole, above its rows. */
export function TableSummary({ source, preview, editor }: TableSummaryProps) {
  const { plan, questions, notices, skipped } = preview;
  const sheets = source.sheets.map(({ name }, value) => ({ value, label: name }));
  return (
    <>
      {sheets.length > 1 && (
        <ChipRow
          label={t('sheet')}
          choices={sheets}
          value={preview.sheet}
          onChange={editor.chooseSheet}
        />
      )}
      <PlanNotice plan={plan} />
      {questions.map((question) => (
        <QuestionCard
          key={question.id}
          question={question}
          onAnswer={(value) => editor.answer(question.id, value)}
        />
      ))}
      {notices.map((notice) => (
        <Notice key={notice} message={notice} />
      ))}
      <MissingRows preview={preview} editor={editor} />
      <Card>
        <ColumnMatches
          key={preview.sheet}
          columns={preview.columns}
          fields={source.libraries.KINDS[source.kind].columns}
          onMatch={editor.matchColumn}
        />
        {skipped.length > 0 && (
          <Disclosure label={t('skipped', { count: skipped.length })}>
            <RowGroup>
              {skipped.slice(0, MOST_SKIPPED_LISTED).map(({ line, text, reason }) => (
                <Row
                  key={line}
                  title={text}
                  meta={`${t('line', { line })} · ${t(`reasons.${reason}`)}`}
                />
              ))}
            </RowGroup>
          </Disclosure>
        )}
      </Card>
    </>
  );
}
