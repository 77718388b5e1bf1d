import { seedAllTasksDone } from '../../dev/samples/households';
import { saveCustomTask } from '../../src/services/checklist/checklistRepository';
import { advanceTime, createTestDependencies, pressControl, renderApp } from '../support/renderApp';
import { listWidgetTexts, WIDGET_PLATFORMS } from '../support/renderWidgets';

const DUE_TASKS = [
  { title: 'Book the movers', dueDate: '2027-01-07', assignee: 'any' },
  { title: 'Return the books', dueDate: '2027-01-09', assignee: 'any' },
];

describe.each(WIDGET_PLATFORMS)('on $platform', ({ renderWidget }) => {
  let dependencies;

  beforeEach(async () => {
    dependencies = await createTestDependencies({ household: { keyDate: '2027-02-14' } });
    seedAllTasksDone(dependencies);
    for (const definition of DUE_TASKS) {
      saveCustomTask(dependencies, { taskId: dependencies.randomSource.createUuid(), definition });
    }
    await renderApp(dependencies);
    await advanceTime(1000);
  });

  function readWidgetTexts() {
    const content = dependencies.homeScreenWidget.getVisibleContent();
    return {
      small: listWidgetTexts(renderWidget(content, 'small')),
      medium: listWidgetTexts(renderWidget(content, 'medium')),
    };
  }

  test('shows both open due tasks', () => {
    expect(readWidgetTexts()).toEqual({
      small: ['36', 'days to go', '2 tasks due'],
      medium: ['36', 'days to go', 'Book the movers', '2 days overdue', 'Return the books', 'Due today'],
    });
  });

  test('shows one task after the other is checked in the app', async () => {
    await pressControl('checkbox', /Book the movers/);
    await advanceTime(1000);

    expect(readWidgetTexts()).toEqual({
      small: ['36', 'days to go', '1 task due'],
      medium: ['36', 'days to go', 'Return the books', 'Due today'],
    });
  });
});
