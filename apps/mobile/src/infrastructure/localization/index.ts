import { formatNumber } from '@entitybook/core/common';
import { getLocales } from 'expo-localization';
import { I18n } from 'i18n-js';

type Plural = { one: string; other: string; zero?: string };

interface Strings {
  [key: string]: string | Plural | Strings;
}

type KeyOf<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | Plural
    ? Key
    : `${Key}.${KeyOf<Tree[Key]>}`;
}[keyof Tree & string];

const i18n = new I18n(
  {},
  { defaultLocale: 'en', locale: getLocales()[0].languageCode ?? 'en', enableFallback: true },
);

// One pass, so that a name which itself holds `%{...}` stays text.
i18n.interpolate = (_, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) =>
    name === 'count' ? formatNumber(values.count ?? 0) : String(values[name]),
  );

/**
 * Registers a feature's English strings and returns their typed lookup. `%{name}` takes a value,
 * and `{ one, other }` is chosen by `count`.
 */
export function defineStrings<const Tree extends Strings>(namespace: string, english: Tree) {
  i18n.store({ en: { [namespace]: english } });
  return (key: KeyOf<Tree>, values?: Record<string, string | number>): string =>
    i18n.t(`${namespace}.${key}`, values);
}
