import type { Working } from '@entitybook/core/common';
import { RowGroup } from '../content/Card';
import { NotAdvice, Notice } from '../content/Notice';
import { Pair } from '../content/Pair';
import { Text } from '../content/Text';
import { Button, type Action } from '../controls/Button';
import { t } from '../strings';
import { present } from './present';
import { Sheet } from './Sheet';

/** Shows how a figure or a date was reached. `override` leads to where it can be changed. */
export async function showWorking(
  { title, steps, taxYear, source, notes }: Working,
  override?: Action,
) {
  const overriding = await present<true>((close) => (
    <Sheet title={title} onClose={() => close()}>
      {taxYear !== undefined && (
        <Text variant="meta">{t('working.taxYear', { year: taxYear })}</Text>
      )}
      <RowGroup>
        {steps.map((step, index) => (
          <Pair key={index} {...step} />
        ))}
      </RowGroup>
      {notes?.map((note) => (
        <Notice key={note} message={note} />
      ))}
      {source && <Text variant="meta">{t('working.source', { source })}</Text>}
      {override && <Button variant="secondary" {...override} onPress={() => close(true)} />}
      <NotAdvice />
    </Sheet>
  ));
  if (overriding) override?.onPress();
}
