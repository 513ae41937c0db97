/** `repair`: imported, but not as written. `left_out`: the app has no place for it. */
export interface ReportLine {
  kind: 'repair' | 'left_out' | 'warning';
  text: string;
  /** The securities or files that it applies to. */
  about: string[];
}

/** Says each thing once, with all that it applies to. */
export class Report {
  private readonly said = new Map<string, { kind: ReportLine['kind']; about: Set<string> }>();

  constructor(lines: ReportLine[] = []) {
    for (const { kind, text, about } of lines) this.said.set(text, { kind, about: new Set(about) });
  }

  get lines(): ReportLine[] {
    return [...this.said].map(([text, { kind, about }]) => ({ kind, text, about: [...about] }));
  }

  repair(text: string, about?: string) {
    this.add('repair', text, about);
  }

  leaveOut(text: string, about?: string) {
    this.add('left_out', text, about);
  }

  warn(text: string, about?: string) {
    this.add('warning', text, about);
  }

  private add(kind: ReportLine['kind'], text: string, about?: string) {
    const line = this.said.get(text) ?? { kind, about: new Set<string>() };
    this.said.set(text, line);
    if (about) line.about.add(about);
  }
}
