import { formatNumber, LIMITS } from '@entitybook/core/common';
import type { ImportPlan } from '@entitybook/core/transfer';
import { router, type Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import {
  Button,
  Footer,
  Loading,
  Notice,
  open,
  Page,
  ProgressBar,
  Text,
  toast,
  useTask,
} from '@/components';
import { ApiError } from '@/infrastructure/api';
import { saveImport, useProfile } from '@/infrastructure/store';
import { t } from '../../../strings';
import type { PreviewState } from '../../hooks/usePreview';

interface PreviewFrameProps {
  state: PreviewState<{ plan: ImportPlan }>;
  label: string;
  /** What to say, and where to go, once it is saved. */
  done: { message: string; link: string };
  children: ReactNode;
}

const PAYMENT_REQUIRED = 402;

/** A preview's loading and failure, and the footer that saves it. */
export function PreviewFrame({ state, label, done, children }: PreviewFrameProps) {
  const { preview, error: unreadable, isCurrent, progress } = state;
  const { run, busy, error } = useTask();
  const [sent, setSent] = useState(0);
  const isFree = useProfile()?.plan === 'free';
  if (unreadable) {
    return (
      <Page>
        <Notice tone="danger" message={unreadable} />
      </Page>
    );
  }

  const { changes = [], problems = [], after } = preview?.plan ?? {};
  const entityCount = after?.entities.length ?? 0;
  const needsPlan =
    isFree &&
    entityCount > LIMITS.entitiesOnFreePlan &&
    changes.some(({ type }) => type === 'entities');
  const save = () =>
    run(() =>
      saveImport(changes, setSent).then(
        () => {
          toast(done.message);
          router.dismissTo(done.link as Href);
        },
        (failure: unknown) => {
          if (!(failure instanceof ApiError && failure.status === PAYMENT_REQUIRED)) throw failure;
          open('/plan');
        },
      ),
    );
  const checking =
    progress &&
    t('progress', { done: formatNumber(progress.done), total: formatNumber(progress.total) });

  return (
    <>
      {preview ? (
        children
      ) : (
        <Page>
          <Loading label={t('reading')} />
        </Page>
      )}
      <Footer>
        {checking && <Text variant="meta">{checking}</Text>}
        {checking && <ProgressBar label={checking} fraction={progress.done / progress.total} />}
        {busy && <ProgressBar label={t('saving')} fraction={sent} />}
        {error && <Notice tone="danger" message={error} />}
        {needsPlan && <Notice tone="warning" message={t('needsPlan', { count: entityCount })} />}
        {needsPlan ? (
          <Button label={t('seePlans')} onPress={() => open('/plan')} />
        ) : (
          <Button
            label={label}
            online
            busy={busy}
            disabled={!isCurrent || problems.length > 0 || changes.length === 0}
            onPress={save}
          />
        )}
      </Footer>
    </>
  );
}

/** Why a plan cannot be saved, or that it has nothing to save. */
export function PlanNotice({ plan, children }: { plan: ImportPlan; children?: ReactNode }) {
  if (plan.problems.length > 0) {
    return (
      <Notice tone="danger" title={t('blocked')} message={plan.problems.join('\n')}>
        {children}
      </Notice>
    );
  }
  return plan.changes.length === 0 ? <Notice tone="success" message={t('nothingNew')} /> : null;
}
