import { Column, Inline, Notice, ProgressBar, Text } from '@/components';
import type { Progress } from '../../data/documents';
import { t } from '../../strings';

export function LabelledProgress({ label, fraction }: { label: string; fraction: number }) {
  return (
    <Column gap="xs">
      <Inline spread>
        <Text variant="meta">{label}</Text>
        <Text variant="meta">{Math.round(fraction * 100)}%</Text>
      </Inline>
      <ProgressBar label={label} fraction={fraction} />
    </Column>
  );
}

export function TransferStatus({
  progress,
  error,
}: {
  progress?: Progress | null;
  error?: string | null;
}) {
  if (error) return <Notice tone="danger" message={error} />;
  return (
    progress && (
      <LabelledProgress label={t(`steps.${progress.step}`)} fraction={progress.fraction} />
    )
  );
}
