import { useRef, type ComponentRef } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { createStyles, SPACE } from '@/infrastructure/theme';
import { Notice } from '../content/Notice';
import { Button } from '../controls/Button';
import { KeyboardAwareScrollView, KeyboardStickyView } from '../layout/keyboard';
import { goBack, replaceWith } from '../layout/navigation';
import { Footer, Screen, type ScreenProps } from '../layout/Screen';
import { t } from '../strings';
import { FormFrameContext } from './FieldShell';
import { useLeaveGuard } from './useLeaveGuard';
import { useSubmission } from './useSubmission';
import type { ZodForm } from './useZodForm';

/** Where to go next: nothing goes back, a route replaces this screen, and false stays. */
export type Onward = void | string | false;

export interface FormScreenProps<Output> extends Omit<ScreenProps, 'large'> {
  form: ZodForm<Output>;
  onSubmit: (values: Output) => Promise<Onward>;
  submitLabel?: string;
  /** A destructive button under the fields. */
  removal?: { label: string; run: () => Promise<Onward> };
  /** False for a form that works with no connection. */
  online?: boolean;
}

// Leaves room for the footer, which rides on the keyboard, and for a field's error.
const ROOM_ABOVE_KEYBOARD = 132;

/** A whole-screen form. A failed save keeps what was typed, and leaving it asks first. */
export function FormScreen<Output>({
  form,
  onSubmit,
  submitLabel = t('save'),
  removal,
  online = true,
  children,
  ...screen
}: FormScreenProps<Output>) {
  const styles = useStyles();
  const scroller = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const content = useRef<View>(null);
  const leave = useLeaveGuard(useFormState({ control: form.control }).isDirty);
  const moveOn = (onward: Onward) => {
    if (onward !== false) leave(() => (onward ? replaceWith(onward) : goBack(screen.backTo)));
  };
  // Waits a frame, for a folded part of the form to open.
  const scrollTo = (field: View) =>
    requestAnimationFrame(
      () =>
        content.current &&
        field.measureLayout(content.current, (_, y) =>
          scroller.current?.scrollTo({ y: y - SPACE.lg }),
        ),
    );
  const { frame, run, busy, error } = useSubmission(
    form,
    (values) => onSubmit(values).then(moveOn),
    scrollTo,
  );
  return (
    <Screen {...screen}>
      <FormProvider {...form}>
        <FormFrameContext value={frame}>
          <KeyboardAwareScrollView
            ref={scroller}
            bottomOffset={ROOM_ABOVE_KEYBOARD}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
          >
            <View ref={content} collapsable={false} style={styles.fields}>
              {children}
              {removal && (
                <Button
                  variant="danger"
                  icon="trash-outline"
                  label={removal.label}
                  online
                  onPress={() => run(() => removal.run().then(moveOn))}
                />
              )}
            </View>
          </KeyboardAwareScrollView>
        </FormFrameContext>
      </FormProvider>
      <KeyboardStickyView>
        <Footer>
          {error && <Notice tone="danger" message={error} />}
          <Button label={submitLabel} onPress={frame.submit} busy={busy} online={online} />
        </Footer>
      </KeyboardStickyView>
    </Screen>
  );
}

const useStyles = createStyles((palette) => ({
  scroller: {
    flex: 1,
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.card,
  },
  fields: { padding: SPACE.lg, paddingBottom: SPACE.xl, gap: SPACE.lg },
}));
