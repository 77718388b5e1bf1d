import content from '../../src/config/contentBundle.json';

export function getTaskTitle(templateId) {
  return content.tasks.find(({ id }) => id === templateId).title;
}
