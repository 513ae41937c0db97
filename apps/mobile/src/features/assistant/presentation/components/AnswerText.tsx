import { Platform } from 'react-native';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';
import { FONT, RADIUS, SPACE, TYPE, usePalette, type Palette } from '@/infrastructure/theme';

// An image would be fetched, and a link followed, with whatever the model put in its address.
// The typographer stays off: it turns 501(c)(3) into 501©(3).
const parser = MarkdownIt({ typographer: false }).disable([
  'image',
  'link',
  'autolink',
  'reference',
]);

function markdownStyles(palette: Palette) {
  const heading = { ...TYPE.strong, marginTop: SPACE.sm };
  const code = {
    fontFamily: Platform.select({ ios: 'Courier', default: 'monospace' }),
    fontSize: TYPE.label.fontSize,
    backgroundColor: palette.input,
    borderWidth: 0,
  };
  const marker = { marginLeft: SPACE.xs, marginRight: SPACE.sm };
  return {
    body: { ...TYPE.body, color: palette.text },
    paragraph: { marginTop: SPACE.xs, marginBottom: SPACE.xs },
    textgroup: { flexShrink: 1 },
    strong: { fontFamily: FONT.semibold, fontWeight: 'normal' as const },
    ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, heading])),
    bullet_list_icon: marker,
    ordered_list_icon: marker,
    code_inline: { ...code, padding: 0 },
    code_block: code,
    fence: code,
    blockquote: { backgroundColor: 'transparent', borderColor: palette.border, marginLeft: 0 },
    hr: { backgroundColor: palette.border, marginVertical: SPACE.sm },
    table: { borderColor: palette.border, borderRadius: RADIUS.control, marginVertical: SPACE.xs },
    tr: { borderColor: palette.border },
    th: TYPE.chip,
    td: TYPE.meta,
  };
}

export function AnswerText({ markdown }: { markdown: string }) {
  const style = markdownStyles(usePalette());
  return (
    <Markdown markdownit={parser} style={style}>
      {markdown}
    </Markdown>
  );
}
