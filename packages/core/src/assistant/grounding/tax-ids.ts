const LEFT_OUT = '[tax ID left out]';
/** 12-3456789, 123-45-6789 or nine bare digits, but not the decimals of a price. */
const SHAPED_LIKE_AN_ID = /(?<!\d\.?)(?:\d{2}\p{Pd}?\d{7}|\d{3}-\d{2}-\d{4})(?!\d)/gu;

/** Takes out the owner's EINs however they are spaced, and anything else shaped like a tax ID. */
export const withoutTaxIds = (text: string, eins: readonly string[]) =>
  eins
    .reduce(
      (rest, ein) => rest.replace(new RegExp([...ein].join('[\\s./\\p{Pd}]{0,3}'), 'gu'), LEFT_OUT),
      text,
    )
    .replace(SHAPED_LIKE_AN_ID, LEFT_OUT);
