import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { Notice } from '../content/Notice';
import { Button } from '../controls/Button';
import { Column } from '../layout/Stack';
import { FormFrameContext } from './FieldShell';
import { useSubmission } from './useSubmission';
import type { ZodForm } from './useZodForm';

interface FormProps<Output> {
  form: ZodForm<Output>;
  submitLabel: string;
  onSubmit: (values: Output) => Promise<unknown>;
  /** It needs the server, so it is disabled offline. */
  online?: boolean;
  destructive?: boolean;
  children: ReactNode;
}

/** A short form inside a card or a page. A form that is the whole screen is a `FormScreen`. */
export function Form<Output>({
  form,
  submitLabel,
  onSubmit,
  online,
  destructive,
  children,
}: FormProps<Output>) {
  const { frame, busy, error } = useSubmission(form, onSubmit);
  return (
    <FormProvider {...form}>
      <FormFrameContext value={frame}>
        <Column gap="lg">
          {children}
          {error && <Notice tone="danger" message={error} />}
          <Button
            variant={destructive ? 'danger' : 'primary'}
            label={submitLabel}
            onPress={frame.submit}
            busy={busy}
            online={online}
          />
        </Column>
      </FormFrameContext>
    </FormProvider>
  );
}
