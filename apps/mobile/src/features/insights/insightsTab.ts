export const INSIGHTS_TABS = [
  { value: 'overview', label: 'Overview' },
  { value: 'dimensions', label: 'Dimensions' },
  { value: 'tags', label: 'Tags' },
] as const;

export type InsightsTab = (typeof INSIGHTS_TABS)[number]['value'];
