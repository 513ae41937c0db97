/** Something that the file leaves open. Rows that depend on it are errors until it has an answer. */
export interface Question {
  id: string;
  text: string;
  options: { value: string; label: string }[];
  /** The user's answer, or the usual reading where there is one. */
  answer: string | null;
}

export type Answers = Record<string, string>;
