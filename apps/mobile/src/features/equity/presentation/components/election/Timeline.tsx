import { compareDates, formatDate, rollToBusinessDay, type IsoDate } from '@entitybook/core/common';
import { isRunning, type Election } from '@entitybook/core/equity';
import { View } from 'react-native';
import { Column, Icon, Text } from '@/components';
import { createStyles, SPACE, usePalette, type Tone } from '@/infrastructure/theme';
import { t } from '../../../strings';
import { toneOf } from './status';

interface Step {
  title: string;
  date: IsoDate | null;
  notes?: (string | null)[];
  isDeadline?: boolean;
}

/** In order of date, with a step not yet taken kept in its usual place before the deadline. */
function stepsOf({ row, transferDate, day30, lastTimelyDay }: Election): Step[] {
  const method = row.election83bMethod && t(`methods.${row.election83bMethod}`);
  const steps: Step[] = [
    { title: t('timeline.transferred'), date: transferDate },
    { title: t('timeline.prepared'), date: row.election83bPrepared },
    {
      title: t('timeline.filed'),
      date: row.election83bFiled,
      notes: [method, row.election83bTracking],
    },
    { title: t('timeline.copyGiven'), date: row.election83bCopyGiven },
    { title: t('timeline.day30'), date: day30, isDeadline: true },
  ];
  if (lastTimelyDay !== day30) {
    const why = lastTimelyDay === rollToBusinessDay(day30) ? 'lastDayHelp' : 'lastDaySet';
    steps.push({
      title: t('timeline.lastDay'),
      date: lastTimelyDay,
      notes: [t(`timeline.${why}`)],
      isDeadline: true,
    });
  }
  const placeOf = (index: number): IsoDate => steps[index]!.date ?? placeOf(index - 1);
  return steps
    .map((step, index) => ({ ...step, place: placeOf(index) }))
    .sort((a, b) => compareDates(a.place, b.place));
}

function Marker({ step, deadlineTone }: { step: Step; deadlineTone: Tone }) {
  const styles = useStyles();
  const { tones } = usePalette();
  if (!step.date) return <View style={[styles.marker, styles.waiting]} />;
  const tone = step.isDeadline ? deadlineTone : 'success';
  return (
    <View style={[styles.marker, { backgroundColor: tones[tone].tint }]}>
      <Icon name={step.isDeadline ? 'flag' : 'checkmark'} size={16} tone={tone} />
    </View>
  );
}

export function Timeline({ election }: { election: Election }) {
  const styles = useStyles();
  const steps = stepsOf(election);
  const undated = t(isRunning(election.state) ? 'timeline.notYet' : 'timeline.notRecorded');
  return (
    <View role="list">
      {steps.map((step, index) => {
        const isLast = index === steps.length - 1;
        const when = step.date ? formatDate(step.date) : undated;
        return (
          <View key={step.title} role="listitem" style={styles.step}>
            <View style={styles.rail}>
              <Marker
                step={step}
                deadlineTone={election.needsAttention ? toneOf(election) : 'neutral'}
              />
              {!isLast && <View style={styles.line} />}
            </View>
            <Column gap="none" grow style={!isLast && styles.spaced}>
              <Text variant="strong" tone={step.date ? 'plain' : 'muted'}>
                {step.title}
              </Text>
              <Text variant="meta">
                {[when, ...(step.notes ?? [])].filter(Boolean).join(' · ')}
              </Text>
            </Column>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  step: { flexDirection: 'row', gap: SPACE.md },
  rail: { alignItems: 'center' },
  marker: {
    width: 28,
    height: 28,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
  },
  waiting: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: palette.tones.neutral.fill },
  line: { flex: 1, width: 2, marginVertical: 2, borderRadius: 1, backgroundColor: palette.border },
  spaced: { paddingBottom: SPACE.lg },
}));
