import { defineStrings } from '@/infrastructure/localization';

export const t = defineStrings('account', {
  settings: 'Settings',
  account: 'Account',
  since: 'Since %{date}',
  appearance: 'Appearance',
  theme: { label: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
  privacy: 'Privacy',
  passphrase: 'Vault passphrase',
  data: 'Your data',
  templates: 'Minutes templates',
  importRecords: 'Import a spreadsheet',
  archive: 'Export or restore all data',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutHelp:
    'Records, keys and reminders are removed from this device. The server keeps your data.',
  deleteAccount: 'Delete my account and data',
  about:
    'Entity Book gives no legal or tax advice and is not a registered-agent service. It has no analytics, ads or tracking.',
  password: {
    title: 'Password',
    unset: 'Not set',
    current: 'Current password',
    currentHelp: 'Forgot it? Sign in with a magic link, then leave this empty.',
    next: 'New password',
    nextHelp: 'At least %{count} characters. Changing it signs out your other devices.',
    saved: 'Password saved',
  },
  plan: {
    title: 'Plan',
    current: 'Current',
    free: 'Free',
    freeHelp: 'One entity, with every feature',
    paid: 'Paid',
    paidHelp: 'Up to %{count} entities',
    limitReached: 'The free plan holds one entity. Switch plan to add more.',
    nothingCharged:
      'Nothing is charged: this app takes no payments. Going back to free never blocks what you already have.',
    choose: { free: 'Switch to free', paid: 'Switch to paid' },
    restore: 'Restore plan',
    restored: 'Your plan is up to date',
  },
});
