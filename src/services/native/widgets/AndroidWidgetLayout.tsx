'use no memo';

// The library calls these components as plain functions: they cannot use hooks or fragments, or return null.
import type { ReactElement } from 'react';
import {
  FlexWidget,
  OverlapWidget,
  SvgWidget,
  TextWidget,
  type ClickActionProps,
} from 'react-native-android-widget';
import { radii } from '../../../theme/dimensions';
import { landscape } from '../../../theme/landscape';
import { fontFamilies } from '../../../theme/typography';
import { widgetTheme, type WidgetColors } from '../../../theme/widgetTheme';
import type { WidgetContent, WidgetMessage, WidgetTask } from '../../../utils/widgets/widgetContent';

/** In density-independent pixels. */
type Size = { width: number; height: number };

const MIN_MEDIUM_WIDTH = 250;
const MIN_TWO_LINE_ROW_HEIGHT = 64;
/** Below this height, the sun would lie behind the caption. */
const MIN_LANDSCAPE_HEIGHT = 148;

const { fontSizes, spacing, checkboxSize, heroWidth, rowHeight } = widgetTheme;

const TEXT_STYLES = {
  number: { fontFamily: fontFamilies.display, fontSize: fontSizes.number },
  word: { fontFamily: fontFamilies.display, fontSize: fontSizes.word },
  caption: { fontFamily: fontFamilies.semibold, fontSize: fontSizes.body },
  heading: { fontFamily: fontFamilies.display, fontSize: fontSizes.heading },
  body: { fontFamily: fontFamilies.medium, fontSize: fontSizes.body },
  secondary: { fontFamily: fontFamilies.semibold, fontSize: fontSizes.secondary },
};

function createLinkProps(url: string, accessibilityLabel: string): ClickActionProps {
  return { clickAction: 'OPEN_URI', clickActionData: { uri: url }, accessibilityLabel };
}

/** Returns an SVG document of the given size, with the landscape in its bottom right corner. */
function createLandscapeSvg({ width, height }: Size): string {
  const scale = Math.max(widgetTheme.landscape.scale, width / landscape.width);
  const viewBox = [
    landscape.width - width / scale,
    landscape.height - height / scale,
    width / scale,
    height / scale,
  ];
  const { cx, cy, r, fill } = landscape.sun;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${viewBox.join(' ')}">`,
    `<circle cx="${cx}" cy="${cy}" r="${r}" fill="${fill}"/>`,
    ...landscape.shapes.map((shape) => `<path d="${shape.d}" fill="${shape.fill}"/>`),
    '</svg>',
  ].join('');
}

type WidgetTextProps = {
  text: string;
  variant: keyof typeof TEXT_STYLES;
  color: WidgetColors['text'];
  maxLines?: number;
};

/** Ignores the system text size: a widget can neither grow nor scroll. */
function WidgetText({ text, variant, color, maxLines = 1 }: WidgetTextProps): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{ ...TEXT_STYLES[variant], color }}
    />
  );
}

type HeroProps = Size & { content: WidgetContent; colors: WidgetColors; hasSummary: boolean };

function Hero({ content, colors, hasSummary, ...size }: HeroProps): ReactElement {
  const [from, to] = landscape.skyColors;
  const figureVariant = Number.isNaN(Number(content.figure)) ? 'word' : 'number';
  return (
    <OverlapWidget style={{ ...size, backgroundGradient: { from, to, orientation: 'TL_BR' } }}>
      {size.height >= MIN_LANDSCAPE_HEIGHT && <SvgWidget svg={createLandscapeSvg(size)} style={size} />}
      <FlexWidget
        style={{ ...size, paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingVertical: spacing.md }}
      >
        <WidgetText text={content.figure} variant={figureVariant} color={colors.onHero} />
        <WidgetText text={content.caption} variant="caption" color={colors.onHero} />
        <FlexWidget style={{ flex: 1 }} />
        {hasSummary && (
          <WidgetText text={content.summary} variant="secondary" color={colors.onHero} maxLines={2} />
        )}
      </FlexWidget>
    </OverlapWidget>
  );
}

type TaskRowProps = { task: WidgetTask; colors: WidgetColors; titleLineCount: number };

function TaskRow({ task, colors, titleLineCount }: TaskRowProps): ReactElement {
  const { title, status, url } = task;
  return (
    <FlexWidget
      {...createLinkProps(url, `${title}, ${status.text}`)}
      style={{ width: 'match_parent', flexDirection: 'row', paddingVertical: spacing.md / 2 }}
    >
      <FlexWidget
        style={{
          width: checkboxSize,
          height: checkboxSize,
          marginRight: spacing.sm,
          borderRadius: checkboxSize / 2,
          borderWidth: 1,
          borderColor: colors.control,
        }}
      />
      <FlexWidget style={{ width: 0, flex: 1 }}>
        <WidgetText text={title} variant="body" color={colors.text} maxLines={titleLineCount} />
        <WidgetText text={status.text} variant="secondary" color={colors[status.urgency]} />
      </FlexWidget>
    </FlexWidget>
  );
}

function Message({ message, colors }: { message: WidgetMessage; colors: WidgetColors }): ReactElement {
  return (
    <FlexWidget style={{ flexGap: spacing.xs }}>
      <WidgetText text={message.title} variant="heading" color={colors.text} />
      <WidgetText text={message.text} variant="body" color={colors.normal} maxLines={4} />
    </FlexWidget>
  );
}

type AndroidWidgetLayoutProps = Size & { content: WidgetContent; colorScheme: 'light' | 'dark' };

/** Both widgets are resizable, so the width selects the layout and the height the number of rows. */
export function AndroidWidgetLayout({
  content,
  colorScheme,
  width,
  height,
}: AndroidWidgetLayoutProps): ReactElement {
  const colors = widgetTheme.colors[colorScheme];
  const isSmall = width < MIN_MEDIUM_WIDTH;
  const visibleTasks = content.tasks.slice(0, Math.floor(height / rowHeight));
  const titleLineCount = height >= visibleTasks.length * MIN_TWO_LINE_ROW_HEIGHT ? 2 : 1;
  const url = isSmall ? (content.summaryUrl ?? content.url) : content.url;
  return (
    <FlexWidget
      {...createLinkProps(url, `${content.figure} ${content.caption}, ${content.summary}`)}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: 'row',
        alignItems: 'center',
        overflow: 'hidden',
        borderRadius: radii.hero,
        backgroundColor: colors.surface,
      }}
    >
      <Hero
        content={content}
        colors={colors}
        hasSummary={isSmall}
        width={isSmall ? width : heroWidth}
        height={height}
      />
      {!isSmall && (
        <FlexWidget style={{ width: 0, flex: 1, paddingHorizontal: spacing.md }}>
          {content.message && <Message message={content.message} colors={colors} />}
          {visibleTasks.map((task) => (
            <TaskRow key={task.url} task={task} colors={colors} titleLineCount={titleLineCount} />
          ))}
        </FlexWidget>
      )}
    </FlexWidget>
  );
}
