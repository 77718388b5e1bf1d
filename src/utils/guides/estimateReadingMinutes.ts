import type { Guide } from '../content/guideSchema';

const CHARACTERS_PER_MINUTE = 1000;

export function estimateReadingMinutes({ answer, body }: Pick<Guide, 'answer' | 'body'>): number {
  return Math.ceil((answer.length + body.length) / CHARACTERS_PER_MINUTE);
}
