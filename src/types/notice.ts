export type Tone = 'neutral' | 'info' | 'good' | 'caution' | 'critical';

export interface Notice {
  tone: Tone;
  title: string;
  detail?: string;
}
