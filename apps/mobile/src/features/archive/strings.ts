import { defineStrings } from '@/infrastructure/localization';

export const t = defineStrings('archive', {
  title: 'Export and restore',
  export: {
    title: 'Export',
    help: 'One zip with all your records, their history and your documents.',
    decrypt: 'Decrypt documents, chats and reviews',
    decryptOn: 'Anyone who gets the zip can read all of it.',
    decryptOff:
      'While off, they stay encrypted under your passphrase. Other records are always readable.',
    submit: 'Export all data',
    reading: 'Reading your records',
    packing: 'Packing the zip',
    done: 'Your export is ready.',
  },
  restore: {
    title: 'Restore',
    help: 'Brings an export into this account, on any plan. Its documents, chats and reviews are encrypted again under your passphrase.',
    notEmpty:
      'An export can be restored only into an account that has no entities, so nothing here is ever overwritten.',
    choose: 'Choose an export',
    chooseAnother: 'Choose another',
    account: 'Account',
    exported: 'Exported',
    entities: 'Entities',
    documents: 'Documents',
    otherRecords: 'Other records',
    passphrase: 'Passphrase of the export',
    passphraseHelp: 'The vault passphrase that the account had when it was exported.',
    submit: 'Restore',
    saving: 'Saving the records',
    done: { one: '1 entity was restored.', other: '%{count} entities were restored.' },
    home: 'Go to Home',
    noArchive: '%{name} is not an Entity Book export: it has no archive.json.',
    missing: {
      one: '1 document has no file in this zip, and will be left out',
      other: '%{count} documents have no file in this zip, and will be left out',
    },
  },
  document: 'Document %{number} of %{total}',
  leftOut: {
    one: '1 document was damaged or missing, and was left out',
    other: '%{count} documents were damaged or missing, and were left out',
  },
  remove: {
    title: 'Delete my account and data',
    warningTitle: 'This cannot be undone',
    warning:
      'Everything is hidden and every device is signed out at once. The server then erases your records and files, normally within the hour.',
    goes: 'What is deleted',
    export: 'Export your data first',
    email: 'Your e-mail address',
    emailHelp: 'Type %{email} to confirm.',
    wrongEmail: 'Type %{email} exactly',
    submit: 'Delete my account',
    confirmTitle: 'Delete your account for good?',
    confirmHelp: 'Signing up again with %{email} starts an empty account.',
    confirm: 'Delete everything',
    done: 'Your account was deleted',
  },
});
