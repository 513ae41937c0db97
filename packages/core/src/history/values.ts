import { z } from 'zod';
import { formatDate, formatNumber, formatPrice, indexById, monthName } from '../common';
import { formatEin, jurisdictionName } from '../entities';
import { recordTypes, type EntityRecords, type Portfolio, type RecordName } from '../records';
import { choiceLabel } from './labels';

export interface ValueContext {
  portfolio: Portfolio;
  records: EntityRecords;
  type: RecordName;
}

const DELETED = 'Since deleted';

/** The part of a JSON Schema that says what kind of value a field holds. */
interface Shape {
  anyOf?: Shape[];
  properties?: Record<string, Shape>;
  items?: Shape;
  enum?: unknown[];
  format?: string;
  minLength?: number;
}

const shapes = new Map<RecordName, Shape>();

function shapeOf(type: RecordName): Shape {
  if (!shapes.has(type)) {
    const options = { unrepresentable: 'any' } as const;
    shapes.set(type, z.toJSONSchema(recordTypes[type].fieldsSchema, options) as Shape);
  }
  return shapes.get(type)!;
}

function titleOf({ portfolio, records, type }: ValueContext, name: string, id: string): string {
  const target = recordTypes[type].references.find((each) => each.field === name)?.to as RecordName;
  const lists = { ...records, entities: portfolio.entities.map(({ entity }) => entity) };
  const row = indexById<{ id: string }>(lists[target as keyof typeof lists & RecordName] ?? []).get(
    id,
  );
  return row ? recordTypes[target].title(row as never) : DELETED;
}

function describeText(text: string, name: string, shape: Shape, context: ValueContext): string {
  if (shape.enum) return choiceLabel(text);
  if (shape.format === 'date') return formatDate(text);
  if (shape.format === 'uuid') return titleOf(context, name, text);
  if (name === 'ein') return formatEin(text);
  if (name === 'jurisdiction' || name === 'state') return jurisdictionName(text);
  // Text that the user typed has a least length; a decimal does not.
  if (shape.minLength || !/^-?\d+(?:\.\d+)?$/.test(text)) return text;
  return name.endsWith('Pct') ? `${formatNumber(text)}%` : formatPrice(text);
}

function describe(value: unknown, name: string, given: Shape = {}, context: ValueContext): string {
  const shape = given.anyOf?.[0] ?? given;
  if (typeof value === 'string') return describeText(value, name, shape, context);
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'number') {
    if (name === 'fiscalYearEndMonth') return monthName(value);
    return name === 'year' ? String(value) : formatNumber(value);
  }
  if (Array.isArray(value)) {
    return value.map((item) => describe(item, name, shape.items, context)).join('; ');
  }
  return Object.entries(value ?? {})
    .map(([key, part]) => describe(part, key, shape.properties?.[key], context))
    .filter(Boolean)
    .join(', ');
}

/** A stored value as the app would show it; null when it is empty. */
export const describeValue = (value: unknown, name: string, context: ValueContext) =>
  describe(value, name, shapeOf(context.type).properties?.[name], context) || null;
