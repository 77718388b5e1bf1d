import BookOpen from 'lucide-react-native/icons/book-open';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { AccessibilityInfo, ActivityIndicator } from 'react-native';
import type { ContentCheck } from '../../services/content/contentCheckRepository';
import { useContent } from '../../services/content/contentQueries';
import { useLastCheckQuery, useRefreshContentMutation } from '../../services/content/contentRefreshQueries';
import type { RefreshResult } from '../../services/content/refreshContent';
import { getToday, type Clock } from '../../services/device/clock';
import { useClockValue } from '../../services/time/useClockValue';
import { useTheme } from '../../theme/useTheme';
import { formatDateWithYear, formatShortDate } from '../../utils/calendar/formatDate';
import { convertToWallClock } from '../../utils/calendar/wallClock';
import { joinDetails } from '../../utils/text/joinDetails';
import { Banner } from '../ui/Banner';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { REFRESH_NOTICES } from './refreshNotices';

function describeLastCheck(lastCheck: ContentCheck | null, clock: Clock): string {
  if (!lastCheck) return 'The app also checks once a day';
  const today = getToday(clock);
  const checkDate = convertToWallClock(lastCheck.checkedAtMs, clock).date;
  return `Last checked ${checkDate === today ? 'today' : formatShortDate(checkDate, today)}`;
}

function announceResult(result: RefreshResult): void {
  const notice = REFRESH_NOTICES[result];
  if (notice) AccessibilityInfo.announceForAccessibility(`${notice.title} ${notice.message}`);
}

export function ContentSettings(): ReactNode {
  const { colors } = useTheme();
  const { version, publishedAt } = useContent();
  const lastCheck = useLastCheckQuery();
  const lastCheckText = useClockValue((clock) => describeLastCheck(lastCheck, clock));
  const refreshMutation = useRefreshContentMutation();
  const notice = REFRESH_NOTICES[refreshMutation.data ?? lastCheck?.result ?? 'notDue'];
  // An earlier check's result is shown only if it was a problem.
  const isNoticeVisible = refreshMutation.isSuccess || (refreshMutation.isIdle && notice?.tone === 'warning');

  function checkForUpdates(): void {
    if (!refreshMutation.isPending) refreshMutation.mutate(undefined, { onSuccess: announceResult });
  }

  return (
    <Section title="Content">
      <RowGroup>
        <ListRow
          icon={BookOpen}
          tone="neutral"
          title="Tasks, guides and places"
          subtitle={joinDetails([
            `Version ${version}`,
            `Published ${formatDateWithYear(publishedAt.slice(0, 10))}`,
          ])}
        />
        <ListRow
          icon={RefreshCw}
          title="Check for updates"
          subtitle={refreshMutation.isPending ? 'Checking…' : lastCheckText}
          trailing={
            refreshMutation.isPending ? <ActivityIndicator aria-hidden color={colors.primary} /> : null
          }
          onPress={checkForUpdates}
        />
      </RowGroup>
      {notice && isNoticeVisible && <Banner {...notice} />}
    </Section>
  );
}
