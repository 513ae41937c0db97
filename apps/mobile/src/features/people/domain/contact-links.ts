/** Encoded, so that an address cannot add a recipient or a body. */
export const mailLink = (email: string) =>
  `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;

/** Dials the number without its punctuation or its extension; null if there are no digits. */
export function phoneLink(phone: string): string | null {
  const number = /\+?[\s(]*\d[\d\s().\u2010-\u2015-]*/.exec(phone)?.[0];
  return number ? `tel:${number.replace(/[^\d+]/g, '')}` : null;
}
