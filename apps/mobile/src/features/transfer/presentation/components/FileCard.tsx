import type { Tone } from '@/infrastructure/theme';
import { useState } from 'react';
import {
  Button,
  Card,
  Column,
  IconTile,
  Inline,
  Notice,
  Text,
  useTask,
  type IconName,
} from '@/components';
import type { Format } from '../../data/files';
import { t } from '../../strings';

interface FileCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  help: string;
  formats: Format[];
  /** May give the characters that the file could not hold. */
  onSave: (format: Format) => Promise<string[] | void>;
  disabled?: boolean;
}

const MOST_CHARACTERS_NAMED = 10;

/** A file that can be made, with a button for each of its formats. */
export function FileCard({ icon, tone, title, help, formats, onSave, disabled }: FileCardProps) {
  const { run, busy, error } = useTask();
  const [chosen, setChosen] = useState<Format>();
  const [missing, setMissing] = useState<string[]>([]);
  const save = (format: Format) =>
    run(async () => {
      setChosen(format);
      setMissing((await onSave(format)) ?? []);
    });
  return (
    <Card>
      <Column role="group" aria-label={title}>
        <Inline gap="md">
          <IconTile name={icon} tone={tone} />
          <Column gap="none" grow>
            <Text variant="strong">{title}</Text>
            <Text variant="meta">{help}</Text>
          </Column>
        </Inline>
        <Inline wrap>
          {formats.map((format) => (
            <Button
              key={format}
              compact
              variant="secondary"
              icon="download-outline"
              label={t(`formats.${format}`)}
              busy={busy && format === chosen}
              disabled={disabled}
              onPress={() => save(format)}
            />
          ))}
        </Inline>
        {error && <Notice tone="danger" message={error} />}
        {missing.length > 0 && (
          <Notice
            tone="warning"
            message={t('missingCharacters', {
              characters: missing.slice(0, MOST_CHARACTERS_NAMED).join(' '),
            })}
          />
        )}
      </Column>
    </Card>
  );
}
