/** How a tax figure or a legal date was reached, as the app shows it under "Show the working". */
export interface Working {
  title: string;
  steps: WorkingStep[];
  taxYear?: number;
  source?: string;
  /** Limits and assumptions, such as a rate that has not been published yet. */
  notes?: string[];
}

export interface WorkingStep {
  label: string;
  value: string;
  detail?: string;
}
