import Big from 'big.js';
import { z } from 'zod';
import { field } from '../../../common';

// The parts of versions 1.0 to 1.2 that we read. An optional value that makes no sense is ignored.
const maybe = <Schema extends z.ZodType>(schema: Schema) => schema.optional().catch(undefined);
const listOf = <Item extends z.ZodType>(item: Item) => z.array(item).catch([]);

const text = z.string().trim().min(1);
const date = z.preprocess((value) => String(value).slice(0, 10), field.date());
const numeric = z.coerce
  .string()
  .regex(/^\+?\d{1,15}(?:\.\d{1,20})?$/)
  .transform((digits) => new Big(digits.replace('+', '')));
const money = z.object({ amount: numeric, currency: text.catch('USD') });
const ratio = z.object({ numerator: numeric, denominator: numeric.refine((value) => value.gt(0)) });
const item = { id: text, comments: listOf(z.string()) };

const issuerSchema = z.object({
  legal_name: text,
  formation_date: maybe(date),
  country_of_formation: maybe(text),
  country_subdivision_of_formation: maybe(text),
  tax_ids: listOf(z.object({ tax_id: text, country: maybe(text) })),
});

export const manifestSchema = z.looseObject({
  ocf_version: text.catch(''),
  as_of: maybe(date),
  issuer: issuerSchema,
});

export const fileListSchema = listOf(z.object({ filepath: text, md5: maybe(text) }));

const stakeholder = z.object({
  ...item,
  name: z.object({ legal_name: text }),
  stakeholder_type: maybe(text),
  current_relationship: maybe(text),
  contact_info: maybe(
    z.object({
      emails: listOf(z.object({ email_address: field.email() })),
      phone_numbers: listOf(z.object({ phone_number: field.text(40) })),
    }),
  ),
});

const stockClass = z.object({
  ...item,
  name: text,
  class_type: maybe(text),
  initial_shares_authorized: maybe(numeric),
  current_shares_authorized: maybe(numeric),
  par_value: maybe(money),
  conversion_rights: listOf(z.unknown()),
  liquidation_preference_multiple: maybe(numeric),
});

const stockPlan = z.object({
  ...item,
  plan_name: text.catch('Option pool'),
  board_approval_date: maybe(date),
  initial_shares_reserved: maybe(numeric),
  current_shares_reserved: maybe(numeric),
  default_cancellation_behavior: maybe(text),
  stock_class_id: maybe(text),
  stock_class_ids: listOf(text),
});

const valuation = z.object({
  ...item,
  price_per_share: money,
  effective_date: date,
  provider: maybe(text),
  stock_class_id: maybe(text),
});

const condition = z.object({
  id: text,
  quantity: maybe(numeric),
  portion: maybe(ratio.extend({ remainder: z.boolean().catch(false) })),
  next_condition_ids: listOf(text),
  trigger: z.object({
    type: text,
    date: maybe(date),
    relative_to_condition_id: maybe(text),
    period: maybe(
      z.object({
        type: text,
        length: z.int().min(0).max(20_000),
        occurrences: z.int().min(1).max(5_000),
        day_of_month: maybe(text),
      }),
    ),
  }),
});

const vestingTerms = z.object({
  ...item,
  allocation_type: maybe(text),
  vesting_conditions: z.array(condition).min(1).max(1_000),
});

const trigger = z.object({
  conversion_right: z.object({
    converts_to_stock_class_id: maybe(text),
    conversion_mechanism: maybe(
      z.object({
        type: text,
        conversion_valuation_cap: maybe(money),
        conversion_discount: maybe(numeric),
        conversion_timing: maybe(text),
        converts_to_quantity: maybe(numeric),
      }),
    ),
  }),
});

const transaction = z.object({
  ...item,
  object_type: text.transform((type) =>
    type.replace(/^TX_/, '').replace('PLAN_SECURITY', 'EQUITY_COMPENSATION'),
  ),
  date,
  security_id: text.catch(''),
  custom_id: maybe(text),
  stakeholder_id: maybe(text),
  stock_class_id: maybe(text),
  stock_plan_id: maybe(text),
  board_approval_date: maybe(date),
  quantity: maybe(numeric),
  quantity_converted: maybe(numeric),
  resulting_security_ids: listOf(text),
  balance_security_id: maybe(text),
  share_price: maybe(money),
  exercise_price: maybe(money),
  price: maybe(money),
  cost_basis: maybe(money),
  compensation_type: maybe(text),
  option_grant_type: maybe(text),
  early_exercisable: z.boolean().catch(false),
  expiration_date: maybe(date),
  warrant_expiration_date: maybe(date),
  vesting_terms_id: maybe(text),
  vesting_condition_id: maybe(text),
  vestings: listOf(z.object({ date, amount: numeric })),
  new_shares_authorized: maybe(numeric),
  shares_reserved: maybe(numeric),
  split_ratio: maybe(ratio),
  convertible_type: maybe(text),
  investment_amount: maybe(money),
  conversion_triggers: listOf(trigger),
  exercise_triggers: listOf(trigger),
});

/** By the manifest's name for each list of files. */
export const ITEM_SCHEMAS = {
  stakeholders: stakeholder,
  stock_classes: stockClass,
  stock_plans: stockPlan,
  valuations: valuation,
  vesting_terms: vestingTerms,
  transactions: transaction,
};

export type OcfItems = {
  [List in keyof typeof ITEM_SCHEMAS]: z.output<(typeof ITEM_SCHEMAS)[List]>[];
};
export type Money = z.output<typeof money>;
export type Transaction = z.output<typeof transaction>;
export type VestingCondition = z.output<typeof condition>;
