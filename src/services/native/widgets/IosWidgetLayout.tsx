import { Ellipse, HStack, Image, Link, Rectangle, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  clipped,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  offset,
  padding,
  resizable,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { WidgetTheme } from '../../../theme/widgetTheme';
import type { WidgetContent, WidgetMessage, WidgetTask } from '../../../utils/widgets/widgetContent';

/** WidgetKit renders its placeholder with empty props. */
type IosWidgetProps = { content?: WidgetContent; theme?: WidgetTheme };

type TextStyle = {
  size: number;
  weight: 'regular' | 'medium' | 'semibold' | 'bold';
  color: string;
  maxLines?: number;
};

/**
 * Babel compiles this function to a string that the widget extension evaluates. It can reference only its
 * parameters and the @expo/ui exports, so its helpers are nested and the theme is a prop. Spread syntax and
 * array destructuring are excluded too: they compile to Babel helpers that the extension lacks.
 */
export function IosWidgetLayout(
  { content, theme }: IosWidgetProps,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  if (!content || !theme) {
    return (
      <VStack modifiers={[containerBackground('clear', 'widget')]}>
        <Text>Hallo K-Town</Text>
      </VStack>
    );
  }

  const { fontSizes, spacing, landscape, checkboxSize, heroWidth, rowHeight } = theme;
  const { figure, caption, summary, tasks, message } = content;
  const colors = theme.colors[environment.colorScheme === 'dark' ? 'dark' : 'light'];
  const isSmall = environment.widgetFamily === 'systemSmall';
  const titleLineCount = tasks.length > 2 ? 1 : 2;
  // A tinted Home Screen draws every shape in the text color, which would hide the text.
  const isFullColor = (environment.widgetRenderingMode ?? 'fullColor') === 'fullColor';

  function renderText(text: string, { size, weight, color, maxLines = 1 }: TextStyle): ReactElement {
    return (
      <Text
        modifiers={[
          font({ size, weight }),
          foregroundStyle(color),
          lineLimit(maxLines),
          minimumScaleFactor(0.9),
        ]}
      >
        {text}
      </Text>
    );
  }

  /** Positions each shape relative to the bottom right corner. */
  function renderLayer({ shape, fill, frames }: (typeof landscape.layers)[number]): ReactElement[] {
    const { scale } = landscape;
    return frames.map(({ x, y, width, height }) => {
      const key = `${fill}/${x}/${y}`;
      const modifiers = [
        foregroundStyle(fill),
        frame({ width: width * scale, height: height * scale }),
        offset({ x: (x + width - landscape.width) * scale, y: (y + height - landscape.height) * scale }),
      ];
      if (shape === 'ellipse') return <Ellipse key={key} modifiers={modifiers} />;
      if (shape === 'rectangle') return <Rectangle key={key} modifiers={modifiers} />;
      return (
        <Image key={key} systemName="arrowtriangle.up.fill" modifiers={[resizable()].concat(modifiers)} />
      );
    });
  }

  function renderLandscape(): ReactElement {
    const skyStyle = foregroundStyle({
      type: 'linearGradient',
      colors: landscape.skyColors.slice(),
      startPoint: { x: 0, y: 0 },
      endPoint: { x: 1, y: 1 },
    });
    // The 1-point frame keeps hills that are wider than the panel from enlarging it.
    return (
      <ZStack alignment="bottomTrailing" modifiers={[clipped(), accessibilityHidden()]}>
        <Rectangle modifiers={[skyStyle]} />
        <ZStack
          alignment="bottomTrailing"
          modifiers={[frame({ width: 1, height: 1, alignment: 'bottomTrailing' })]}
        >
          {landscape.layers.flatMap(renderLayer)}
        </ZStack>
      </ZStack>
    );
  }

  function renderHero(): ReactElement {
    const color = colors.onHero;
    const figureSize = Number.isNaN(Number(figure)) ? fontSizes.word : fontSizes.number;
    return (
      <ZStack alignment="topLeading" modifiers={isSmall ? [] : [frame({ width: heroWidth })]}>
        {isFullColor && renderLandscape()}
        <VStack
          alignment="leading"
          spacing={0}
          modifiers={[padding({ horizontal: spacing.lg, vertical: spacing.md })]}
        >
          {renderText(figure, { size: figureSize, weight: 'bold', color })}
          {renderText(caption, { size: fontSizes.body, weight: 'semibold', color })}
          <Spacer />
          {isSmall &&
            renderText(summary, { size: fontSizes.secondary, weight: 'semibold', color, maxLines: 2 })}
        </VStack>
      </ZStack>
    );
  }

  function renderTask({ title, status, url }: WidgetTask): ReactElement {
    return (
      <Link key={url} destination={url}>
        <HStack
          alignment="top"
          spacing={spacing.sm}
          modifiers={[padding({ vertical: spacing.xs }), frame({ minHeight: rowHeight })]}
        >
          <Image
            systemName="circle"
            size={checkboxSize}
            color={colors.control}
            modifiers={[accessibilityHidden()]}
          />
          <VStack alignment="leading" spacing={1}>
            {renderText(title, {
              size: fontSizes.body,
              weight: 'medium',
              color: colors.text,
              maxLines: titleLineCount,
            })}
            {renderText(status.text, {
              size: fontSizes.secondary,
              weight: 'medium',
              color: colors[status.urgency],
            })}
          </VStack>
        </HStack>
      </Link>
    );
  }

  function renderMessage({ title, text }: WidgetMessage): ReactElement {
    return (
      <VStack alignment="leading" spacing={spacing.xs}>
        {renderText(title, { size: fontSizes.heading, weight: 'bold', color: colors.text })}
        {renderText(text, { size: fontSizes.body, weight: 'regular', color: colors.normal, maxLines: 4 })}
      </VStack>
    );
  }

  const rootModifiers = [
    containerBackground(isSmall ? landscape.skyColors[0] : colors.surface, 'widget'),
    widgetURL(isSmall ? (content.summaryUrl ?? content.url) : content.url),
  ];
  if (isSmall) return <ZStack modifiers={rootModifiers}>{renderHero()}</ZStack>;
  return (
    <HStack spacing={0} modifiers={rootModifiers}>
      {renderHero()}
      <VStack alignment="leading" spacing={0} modifiers={[padding({ horizontal: spacing.md })]}>
        {message ? renderMessage(message) : tasks.map(renderTask)}
      </VStack>
      <Spacer minLength={0} />
    </HStack>
  );
}
