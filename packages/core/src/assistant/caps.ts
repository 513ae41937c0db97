export const AI_LIMITS = {
  textCharacters: 100_000,
  turns: 20,
  questionCharacters: 4_000,
  turnCharacters: 16_000,
} as const;

export interface CappedText {
  text: string;
  isTruncated: boolean;
}

/** The start of a text, never cut inside a surrogate pair. */
export function capText(text: string, most: number = AI_LIMITS.textCharacters): CappedText {
  if (text.length <= most) return { text, isTruncated: false };
  const splitsPair = text.codePointAt(most - 1)! > 0xffff;
  return { text: text.slice(0, splitsPair ? most - 1 : most), isTruncated: true };
}

/** The part of a conversation that is sent with a question, which is its last turn. */
export const lastTurns = <Role>(turns: readonly { role: Role; content: string }[]) =>
  turns.slice(-AI_LIMITS.turns).map(({ role, content }) => ({
    role,
    content: capText(content, AI_LIMITS.turnCharacters).text,
  }));
