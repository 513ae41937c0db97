import { recordTypes, type Fields, type RecordName } from '@entitybook/core/records';
import { confirm } from '../overlay/dialog';
import { t } from '../strings';
import { FormScreen, type FormScreenProps } from './FormScreen';
import type { RecordEditor } from './useRecordEditor';

interface RecordFormScreenProps<Name extends RecordName> extends Partial<
  Omit<FormScreenProps<Fields<Name>>, 'form'>
> {
  editor: RecordEditor<Name>;
  /** What else goes when the record is deleted, for the confirmation. */
  deleteHelp?: string;
}

/** The usual create, edit and delete screen. Any `FormScreen` prop replaces its default. */
export function RecordFormScreen<Name extends RecordName>({
  editor,
  deleteHelp = t('form.deleteHelp'),
  children,
  ...screen
}: RecordFormScreenProps<Name>) {
  const { label } = recordTypes[editor.type];
  const confirmAndRemove = async () => {
    const confirmed = await confirm({
      title: t('form.deleteTitle', { label }),
      message: deleteHelp,
      confirmLabel: t('delete'),
      destructive: true,
    });
    if (!confirmed) return false;
    await editor.remove();
  };
  return (
    <FormScreen
      form={editor.form}
      title={t(editor.row ? 'form.editTitle' : 'form.newTitle', { label })}
      onSubmit={async (values) => void (await editor.save(values))}
      removal={editor.row && { label: t('form.deleteAction', { label }), run: confirmAndRemove }}
      {...screen}
    >
      {children}
    </FormScreen>
  );
}
