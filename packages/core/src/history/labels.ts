/** Fields whose name does not read well once it is split into words. */
const FIELD_LABELS: Record<string, string> = {
  ein: 'EIN',
  boiStatus: 'BOI status',
  boiFiledDate: 'BOI filed on',
  standing: 'Good standing',
  standingCheckedDate: 'Standing checked on',
  taxClassifications: 'Taxed as',
  fiscalYearEndMonth: 'Fiscal year end',
  trackFrom: 'Track dates from',
  email: 'E-mail',
  agentEmail: 'Agent e-mail',
  canSign: 'Signing authority',
  isMe: 'This is me',
  linkedEntityId: 'One of my entities',
  memberId: 'Holder',
  toMemberId: 'New holder',
  toShareClassId: 'New class',
  needs83b: 'Needs an 83(b)',
  estIncome: 'Estimated income',
  ratePct: 'Rate',
  priorYearAgi: 'Prior year AGI',
  w2WagesPaid: 'W-2 wages paid',
};

const CHOICE_LABELS: Record<string, string> = {
  good: 'In good standing',
  not_good: 'Not in good standing',
  llc_member: 'LLC member',
  ein_letter: 'EIN letter',
  boi: 'BOI',
  dba: 'DBA',
  iso: 'ISO',
  nso: 'NSO',
  rsu: 'RSU',
};

const capitalize = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** `agentRenewalDate` reads "Agent renewal date", so a new field needs no entry above. */
export function fieldLabel(name: string): string {
  const words = name
    .replace(/(?:Id|Pct)$|^is(?=[A-Z])/, '')
    .replace(/^election83b/, '83(b)')
    .replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return FIELD_LABELS[name] ?? capitalize(words.trim());
}

/** `written_consent` reads "Written consent". */
export function choiceLabel(value: string): string {
  const words = value.includes('_') ? value.toLowerCase().replaceAll('_', ' ') : value;
  return CHOICE_LABELS[value] ?? capitalize(words);
}
