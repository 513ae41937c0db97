/** File systems allow 255 bytes, and a character takes up to four. */
const LONGEST_STEM = 60;

/** Makes a user's text safe as one file or folder name on any system, keeping its extension. */
export function safeFileName(name: string): string {
  const cleaned = name.replace(/[\p{Cc}/\\:*?"<>|%#]/gu, '_').replace(/^[.\s]+|[.\s]+$/g, '');
  const extension = /\.\w{1,8}$/.exec(cleaned)?.[0] ?? '';
  const stem = cleaned.slice(0, cleaned.length - extension.length);
  return (Array.from(stem).slice(0, LONGEST_STEM).join('') || 'file') + extension;
}
