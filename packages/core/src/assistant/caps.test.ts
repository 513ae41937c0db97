import { describe, expect, it } from 'vitest';
import { capText, lastTurns } from './caps';
import { chatRequestSchema } from './requests';

describe('capText', () => {
  it('keeps 100,000 characters and cuts the next', () => {
    const text = 'a'.repeat(100_000);
    expect(capText(text)).toEqual({ text, isTruncated: false });
    expect(capText(`${text}b`)).toEqual({ text, isTruncated: true });
  });

  it('does not cut an emoji in half', () => {
    expect(capText('ab😀', 3).text).toBe('ab');
    expect(capText('a😀b', 3).text).toBe('a😀');
  });
});

describe('lastTurns', () => {
  const turns = Array.from({ length: 31 }, (_, index) => ({
    role: index % 2 ? 'assistant' : 'user',
    content: `turn ${index}`,
  }));

  it('keeps the last 20, in order', () => {
    expect(lastTurns(turns)).toEqual(turns.slice(11));
  });

  it('gives a request that the server accepts, even after a very long answer', () => {
    const long = turns.map((turn) => ({ ...turn, content: 'a'.repeat(50_000) }));
    const grounding = { type: 'text', text: 'Bylaws' };
    expect(chatRequestSchema.safeParse({ grounding, turns: lastTurns(long) }).success).toBe(true);
    expect(chatRequestSchema.safeParse({ grounding, turns }).success).toBe(false);
  });
});
