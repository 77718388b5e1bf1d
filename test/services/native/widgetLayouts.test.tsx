import { buildWidgetContent, NOT_SET_UP_CONTENT } from '../../../src/utils/widgets/widgetContent';
import { createTemplate } from '../../support/checklistFixtures';
import { ALLOWANCE_TEMPLATE, createChecklist } from '../../support/dateFixtures';
import {
  listWidgetNodes,
  listWidgetTexts,
  listWidgetUrls,
  renderAndroidWidget,
  renderIosWidget,
  WIDGET_PLATFORMS,
} from '../../support/renderWidgets';

const TEMPLATES = [createTemplate('sign-lease', { title: 'Sign the lease', moveInOffset: 0 })];

function createContent(options = {}, templates = TEMPLATES) {
  return buildWidgetContent(
    createChecklist(templates, { moveInDate: '2027-01-09', ...options }),
    '2027-01-09',
  );
}

describe.each(WIDGET_PLATFORMS)('the $platform layout', ({ renderWidget }) => {
  test.each([
    ['small', ['1', 'task due', 'Next: Sign the lease']],
    ['medium', ['1', 'task due', 'Sign the lease', 'Due today']],
  ])('shows only tasks to a settled household at size %s', (size, expected) => {
    const content = createContent({ move: { phase: 'settled' } });

    expect(listWidgetTexts(renderWidget(content, size))).toEqual(expected);
  });

  test.each(['small', 'medium'])('shows the all-done state at size %s', (size) => {
    expect(listWidgetTexts(renderWidget(createContent({ doneIds: ['sign-lease'] }), size))).toContain(
      'All done',
    );
  });

  test.each([
    ['small', 'Tap to set up'],
    ['medium', 'Plan your move'],
  ])('shows the not-set-up state at size %s', (size, expected) => {
    expect(listWidgetTexts(renderWidget(NOT_SET_UP_CONTENT, size))).toContain(expected);
  });

  test('links a row to its task and the rest to the checklist', () => {
    expect(listWidgetUrls(renderWidget(createContent(), 'medium'))).toEqual([
      'halloktown:///checklist',
      'halloktown:///tasks/sign-lease',
    ]);
  });

  test('links the small size to the task that it names', () => {
    const content = createContent({ move: { phase: 'settled' } });

    expect(listWidgetUrls(renderWidget(content, 'small'))).toEqual(['halloktown:///tasks/sign-lease']);
  });

  test('counts the days to a deadline', () => {
    expect(listWidgetTexts(renderWidget(createContent({}, [ALLOWANCE_TEMPLATE]), 'medium'))).toContain(
      'Deadline in 90 days',
    );
  });

  test('uses the dark surface color in dark mode', () => {
    expect(JSON.stringify(renderWidget(createContent(), 'medium', { colorScheme: 'dark' }))).toContain(
      '#18211C',
    );
  });
});

test('the iOS layout renders the placeholder for empty props', () => {
  expect(listWidgetTexts(renderIosWidget(undefined, 'small'))).toEqual(['Hallo K-Town']);
});

test.each([
  ['the placeholder', undefined, 'small'],
  ['the small widget', NOT_SET_UP_CONTENT, 'small'],
  ['the medium widget', NOT_SET_UP_CONTENT, 'medium'],
])(
  'the iOS layout sets the container background that iOS 17 requires on %s',
  (_description, content, size) => {
    expect(renderIosWidget(content, size).props.modifiers.map(({ $type }) => $type)).toContain(
      'containerBackground',
    );
  },
);

test('the iOS layout omits the landscape on a tinted Home Screen', () => {
  const tree = renderIosWidget(createContent(), 'small', { widgetRenderingMode: 'accented' });

  expect(listWidgetNodes(tree).map(({ type }) => type)).not.toContain('RectangleView');
});

test('the Android layout omits the task rows that do not fit its height', () => {
  const content = createContent(
    {},
    ['a', 'b', 'c'].map((id) => createTemplate(id)),
  );

  const texts = listWidgetTexts(renderAndroidWidget(content, 'medium', { height: 110 }));

  expect(texts).toEqual(['36', 'days to go', 'a', 'No date', 'b', 'No date']);
});
