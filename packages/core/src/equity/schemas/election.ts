import { field, type Reference } from '../../common';

export const ELECTION_METHODS = ['certified_mail', 'mail', 'courier', 'online'] as const;

/** What the owner says became of an election that has no filing date. */
export const ELECTION_OUTCOMES = ['declined', 'missed', 'unknown'] as const;

/** The 83(b) record of a transfer of shares, kept on the grant or exercise that made it. */
export const electionFields = {
  election83bFiled: field.optional(field.date()),
  election83bPrepared: field.optional(field.date()),
  election83bMethod: field.optional(field.choice(ELECTION_METHODS)),
  election83bTracking: field.optional(field.text()),
  election83bCopyGiven: field.optional(field.date()),
  election83bOutcome: field.optional(field.choice(ELECTION_OUTCOMES)),
  /** Overrides the computed last timely day, as after a disaster postponement. */
  election83bLastDay: field.optional(field.date()),
  election83bDocumentId: field.optional(field.id()),
  /** Of one share at the transfer. Overrides the valuation in force that day. */
  fairMarketValue: field.optional(field.decimal()),
};

export const electionProof: Reference = {
  field: 'election83bDocumentId',
  to: 'documents',
  onDelete: 'clear',
};
