import { defineRecord, field, formatDate, type RowOf } from '../common';

export const FILING_KINDS = ['annual_report', 'boi', 'franchise_tax', 'other'] as const;
export const FILING_STATUSES = ['upcoming', 'filed', 'overdue'] as const;

const filings = defineRecord({
  label: 'filing',
  // The owner's own Form 1040 belongs to no entity.
  scope: 'either',
  fields: {
    entityId: field.optional(field.id()),
    kind: field.choice(FILING_KINDS),
    jurisdiction: field.text(),
    dueDate: field.date(),
    status: field.choice(FILING_STATUSES).default('upcoming'),
    filedDate: field.optional(field.date()),
    notes: field.optional(field.longText()),
    title: field.optional(field.text()),
    repeatYears: field.optional(field.wholeNumber({ min: 1, max: 2 })),
    /** The next filing of the series has been made, so filing this again makes no second one. */
    repeated: field.flag(),
    /** The series began on February 29, and returns to it in leap years. */
    fromLeapDay: field.flag(),
    /** The generated date that this filing replaces. */
    ruleKey: field.optional(field.text(200)),
    extended: field.flag(),
    notApplicable: field.flag(),
    documentId: field.optional(field.id()),
  },
  references: [{ field: 'documentId', to: 'documents', onDelete: 'clear' }],
  title: (filing) => filing.title ?? `${filing.jurisdiction}, due ${formatDate(filing.dueDate)}`,
});

export const complianceRecordTypes = { filings };

export type Filing = RowOf<typeof filings>;
