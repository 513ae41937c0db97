import type { ReviewReply, ReviewResult } from '@entitybook/core/assistant';
import { Card, Chip, Column, NotAdvice, Notice, RowGroup, Section, Text } from '@/components';
import { t } from '../../strings';
import { Finding, type FindingProps } from './Finding';
import { TruncatedNotice } from './TruncatedNotice';

const SEVERITY_TONES = { high: 'danger', medium: 'warning', low: 'neutral' } as const;

function sectionsOf(result: ReviewResult): [title: string, findings: FindingProps[]][] {
  switch (result.kind) {
    case 'contract':
      return [
        [
          t('review.keyTerms'),
          result.keyTerms.map(({ term, detail, quote }) => ({ title: term, detail, quote })),
        ],
        [
          t('review.flaggedClauses'),
          result.flaggedClauses.map(({ clause, concern, severity, quote }) => ({
            title: clause,
            detail: concern,
            aside: (
              <Chip label={t(`review.severity.${severity}`)} tone={SEVERITY_TONES[severity]} />
            ),
            quote,
          })),
        ],
        [t('review.questions'), result.questions.map((title) => ({ title }))],
      ];
    case 'tax_form':
      return [
        [
          t('review.amounts'),
          result.amounts.map(({ label, amount, explanation, quote }) => ({
            title: label,
            detail: explanation,
            aside: <Text variant="strong">{amount}</Text>,
            quote,
          })),
        ],
      ];
    case 'filing':
      return [
        [
          t('review.actions'),
          result.actions.map(({ action, detail, due, quote }) => ({
            title: action,
            detail,
            aside: due ? <Chip label={due} tone="accent" icon="calendar" /> : null,
            quote,
          })),
        ],
      ];
  }
}

export function ReviewView({ reply: { result, isSample, isTruncated } }: { reply: ReviewReply }) {
  return (
    // A review holds no control, so it takes the focus itself and can be scrolled by keyboard.
    <Column role="region" aria-label={t(`review.name.${result.kind}`)} tabIndex={0}>
      {isSample && <Notice tone="warning" icon="flask" message={t('review.sampleHelp')} />}
      {isTruncated && <TruncatedNotice />}
      <Card>
        <Chip label={t(`review.name.${result.kind}`)} tone="violet" icon="sparkles" />
        <Text selectable>{result.summary}</Text>
        <NotAdvice />
      </Card>
      {sectionsOf(result).map(([title, findings]) => (
        <Section key={title} title={title}>
          {findings.length === 0 ? (
            <Text tone="muted">{t('review.nothing')}</Text>
          ) : (
            <RowGroup>
              {findings.map((finding, index) => (
                <Finding key={index} {...finding} />
              ))}
            </RowGroup>
          )}
        </Section>
      ))}
    </Column>
  );
}
