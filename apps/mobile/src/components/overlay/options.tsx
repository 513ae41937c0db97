import type { Tone } from '@/infrastructure/theme';
import { Row } from '../content/Row';
import type { Action } from '../controls/Button';
import { Column } from '../layout/Stack';
import { present } from './present';
import { Sheet } from './Sheet';

export interface SheetOption extends Action {
  help?: string;
  tone?: Tone;
}

/** A sheet of things to do: icon tile, label and one line of help. */
export async function showOptions(title: string, options: SheetOption[]) {
  const chosen = await present<SheetOption>((close) => (
    <Sheet title={title} onClose={() => close()}>
      <Column gap="none">
        {options.map((option) => (
          <Row
            key={option.label}
            title={option.label}
            meta={option.help}
            icon={option.icon}
            tone={option.tone}
            disabled={option.disabled}
            online={option.online}
            onPress={() => close(option)}
          />
        ))}
      </Column>
    </Sheet>
  ));
  chosen?.onPress();
}
