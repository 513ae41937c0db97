import { defineStrings } from '@/infrastructure/localization';

export const t = defineStrings('minutes', {
  tab: 'Minutes',
  add: 'New record',
  addOption: 'Minutes',
  addHelp: 'A meeting or a written consent',
  empty: 'No minutes yet',
  emptyHelp: 'Record meetings and written consents, blank or from a template.',
  startFrom: 'Start from',
  blank: 'Blank',
  manageTemplates: 'Manage templates',
  kind: { meeting: 'Meeting', written_consent: 'Written consent' },
  status: { draft: 'Draft', adopted: 'Adopted' },
  form: {
    title: 'Title',
    date: 'Date',
    kind: 'Kind',
    body: 'Text',
    attendees: 'Attendees',
    noPeople: 'Add people to this entity to list them as attendees.',
    status: 'Status',
  },
  templates: {
    title: 'Templates',
    add: 'New template',
    yours: 'Yours',
    starters: 'Starters',
    starter: 'Starter',
    empty: 'None yet. Write one, or open a starter and save your own version.',
    bodyHelp: '{company} becomes the entity’s name when the template is used.',
  },
  starters: {
    annual: {
      title: 'Annual meeting',
      body: 'The owners of {company} held their annual meeting on the date of this record. Enough of them attended to act, and each had notice of it or waived notice.\n\nThey reviewed the past year’s accounts and decided:\n\n1. The following people will serve until the next annual meeting: [names and positions].\n2. What the officers or managers did for the company during the year is approved.\n\nThere was no other business.',
    },
    bank: {
      title: 'Open a bank account',
      body: 'The undersigned decide for {company}:\n\n1. The company will open an account at [bank].\n2. [Name] may sign the bank’s forms, make payments and manage the account until this decision is changed.',
    },
    equity: {
      title: 'Approve an equity grant',
      body: 'The undersigned decide for {company}:\n\n1. [Name] is granted [number] [shares, options or units] of [class] at [price] each.\n2. The grant vests as follows: [schedule].\n3. They have considered the company’s value, and find that fair market value today is [price] each.\n4. Any officer or manager may sign the grant papers.',
    },
    distribution: {
      title: 'Approve a distribution',
      body: 'The undersigned decide for {company}:\n\n1. The company will pay [amount] to its owners on [date], in proportion to what each owns.\n2. They have reviewed the accounts, and find that the company can still pay its debts as they fall due after this payment.',
    },
  },
});
