import type { ColorName } from '../../theme/usePalette';

/** `brand` asks for attention, `note` informs, and `gain` and `loss` also mean success and failure. */
export type Tone = Extract<ColorName, 'content' | 'muted' | 'brand' | 'gain' | 'loss' | 'note'>;

export const TEXT_CLASS_BY_TONE: Record<Tone, string> = {
  content: 'text-content',
  muted: 'text-muted',
  brand: 'text-brand',
  gain: 'text-gain',
  loss: 'text-loss',
  note: 'text-note',
};

export const FILL_CLASS_BY_TONE: Record<Tone, string> = {
  content: 'bg-field',
  muted: 'bg-field',
  brand: 'bg-brand-tint',
  gain: 'bg-gain-tint',
  loss: 'bg-loss-tint',
  note: 'bg-note-tint',
};

export function getSignTone(value: number | null): Tone {
  if (!value) return 'content';
  return value > 0 ? 'gain' : 'loss';
}
