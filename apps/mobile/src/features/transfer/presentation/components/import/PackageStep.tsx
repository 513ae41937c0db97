import { formatDate, formatNumber } from '@entitybook/core/common';
import { capTable } from '@entitybook/core/equity';
import type { Progress } from '@entitybook/core/transfer';
import type { OcfPreview, ReportLine } from '@entitybook/core/transfer/ocf';
import { useCallback } from 'react';
import {
  Button,
  Card,
  Chip,
  Fact,
  Notice,
  PageList,
  Row,
  RowGroup,
  Section,
  Table,
  Text,
} from '@/components';
import { newId } from '@/infrastructure/crypto';
import { usePortfolio } from '@/infrastructure/store';
import type { PackageSource } from '../../../data/sources';
import { linkAfterImport } from '../../../domain/import-kind';
import { t } from '../../../strings';
import { usePreview } from '../../hooks/usePreview';
import { PlanNotice, PreviewFrame } from './PreviewFrame';

const LINE_KINDS = ['repair', 'left_out', 'warning'] as const;

interface Item {
  shape: 'section' | ReportLine['kind'] | 'about';
  text: string;
}

/** Flat and shortest first, since one line can apply to thousands of securities. */
const itemsOf = (report: ReportLine[]): Item[] =>
  LINE_KINDS.flatMap((kind) => {
    const items = report
      .filter((line) => line.kind === kind)
      .sort((a, b) => a.about.length - b.about.length)
      .flatMap(({ text, about }): Item[] => [
        { shape: kind, text },
        ...about.map((name) => ({ shape: 'about' as const, text: name })),
      ]);
    return items.length > 0 ? [{ shape: 'section', text: t(`ocf.${kind}`) }, ...items] : [];
  });

function renderItem({ shape, text }: Item) {
  if (shape === 'section') return <Section title={text} />;
  if (shape === 'about') return <Text variant="meta">{`•  ${text}`}</Text>;
  return <Notice tone={shape === 'repair' ? 'warning' : 'accent'} message={text} />;
}

function PackageSummary({ preview, onAsNew }: { preview: OcfPreview; onAsNew: () => void }) {
  const { records, asOf, isNewEntity, plan, report } = preview;
  const { classes, totals } = capTable(records, asOf);
  const counts = {
    holders: records.members.length,
    grants: records.grants.length,
    events: records.exercises.length + records.shareEvents.length,
    safes: records.safes.length,
  };
  return (
    <>
      <PlanNotice plan={plan}>
        {!isNewEntity && (
          <Button compact variant="secondary" label={t('ocf.asNew')} onPress={onAsNew} />
        )}
      </PlanNotice>
      <RowGroup>
        <Row
          icon="business"
          tone="primary"
          title={records.entity.name}
          meta={t('ocf.summary', { date: formatDate(asOf) })}
          trailing={isNewEntity && <Chip label={t('ocf.isNew')} tone="success" />}
        />
        {(Object.keys(counts) as (keyof typeof counts)[]).map((key) => (
          <Fact key={key} label={t(`ocf.${key}`)} value={formatNumber(counts[key])} />
        ))}
      </RowGroup>
      <Card>
        <Table
          label={t('ocf.byClass')}
          headings={[t('ocf.class'), t('ocf.issued'), t('ocf.outstanding')]}
          rows={classes.map(({ shareClass, issued, outstanding }) => ({
            key: shareClass.id,
            cells: [shareClass.name, formatNumber(issued), formatNumber(outstanding)],
          }))}
          total={[
            t('reasons.total'),
            formatNumber(totals.issued),
            formatNumber(totals.outstanding),
          ]}
        />
      </Card>
      {report.length === 0 && <Notice tone="success" message={t('ocf.clean')} />}
    </>
  );
}

interface PackageStepProps {
  source: PackageSource;
  entityId: string | null | undefined;
  onAsNew: () => void;
}

export function PackageStep({ source: { ocf, libraries }, entityId, onAsNew }: PackageStepProps) {
  const portfolio = usePortfolio();
  const state = usePreview(
    useCallback(
      (onProgress: Progress) =>
        libraries.planOcfImport({ ocf, portfolio, entityId, newId, onProgress }),
      [libraries, ocf, portfolio, entityId],
    ),
  );
  const { preview } = state;
  return (
    <PreviewFrame
      state={state}
      label={t('ocf.import')}
      done={{
        message: t('ocf.imported'),
        link: linkAfterImport('ocf', preview?.records.entity.id),
      }}
    >
      <PageList
        header={preview && <PackageSummary preview={preview} onAsNew={onAsNew} />}
        items={itemsOf(preview?.report ?? []).map((item, index) => ({
          ...item,
          key: String(index),
        }))}
        keyOf={({ key }) => key}
        shapeOf={({ shape }) => shape}
        renderItem={renderItem}
      />
    </PreviewFrame>
  );
}
