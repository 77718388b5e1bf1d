import { useContent } from '../../services/content/contentQueries';
import { useMinuteTimestampMs } from '../../services/time/useClockValue';
import type { Tone } from '../../theme/colors';
import type { Place } from '../../utils/content/placeSchema';
import { getOpeningStatus, type OpeningStatus } from '../../utils/places/openingStatus';

const STATE_TONES: Record<OpeningStatus['state'], Tone> = {
  open: 'primary',
  closed: 'neutral',
  uncertain: 'warning',
  unknown: 'neutral',
};

export function useOpeningStatus(place: Place): OpeningStatus & { tone: Tone } {
  const status = getOpeningStatus(place, useMinuteTimestampMs(), useContent());
  return { ...status, tone: STATE_TONES[status.state] };
}
