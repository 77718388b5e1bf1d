import { getUtcDate } from '../../src/utils/calendar/isoDate';
import { buildBundle } from '../build/buildBundle';
import { buildReport, type ReportSection } from './buildReport';

function formatSection({ title, findings }: ReportSection): string {
  const lines = findings.map(({ summary, itemNames }) =>
    itemNames ? `- ${summary}\n  Used by: ${itemNames.join(', ')}` : `- ${summary}`,
  );
  return `## ${title}\n\n${lines.join('\n') || 'None.'}`;
}

// A pager or `head` may close the pipe before the report ends.
process.stdout.on('error', () => process.exit());

const result = buildBundle('content');
if ('errors' in result) {
  console.error(
    `The content is invalid (errorCount=${result.errors.length}). "npm run content:build" lists the errors.`,
  );
  process.exitCode = 1;
} else {
  const today = getUtcDate(Date.now());
  const sections = buildReport(result.bundle, today);
  const heading = `# To confirm before release: content version ${result.bundle.version}, ${today}`;
  const overview = sections.map(({ title, findings }) => `- ${title}: ${findings.length}`).join('\n');
  console.log([heading, overview, ...sections.map(formatSection)].join('\n\n'));
}
