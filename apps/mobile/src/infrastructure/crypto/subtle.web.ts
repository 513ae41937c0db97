export const subtle: SubtleCrypto = crypto.subtle;
