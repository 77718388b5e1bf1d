import {
  letterTextSchema,
  type LetterField,
  type LetterTemplate,
  type LetterText,
} from '../../src/utils/content/letterSchema';
import { NOTE_PLACEHOLDERS } from '../../src/utils/letters/letterSchedule';
import { parseCondition, parseTemplateText, type TemplateNode } from '../../src/utils/letters/templateText';
import type { ContentReader } from './ContentReader';

/** What a text can print: `fields`, and the `computedNames` that the app supplies. */
type Scope = { fields: LetterField[]; computedNames: string[] };
type ReportErrors = (fieldPath: string, messages: string[]) => void;

const ADDRESS_FIELD_IDS = ['provider', 'providerAddress', 'signerNames', 'street', 'postalCode', 'city'];
const TEXT_KEYS = Object.keys(letterTextSchema.entries) as (keyof LetterText)[];

function listConditionErrors(condition: string | undefined, fields: LetterField[]): string[] {
  if (condition === undefined) return [];
  const { fieldId, optionIds } = parseCondition(condition);
  const field = fields.find(({ id }) => id === fieldId);
  if (!field) return [`Field "${fieldId}" is not declared before its use`];
  return optionIds
    .filter((optionId) => !field.options?.some(({ id }) => id === optionId))
    .map((optionId) => `Field "${fieldId}" has no option "${optionId}"`);
}

function listDateFieldErrors(fieldId: string | undefined, fields: LetterField[]): string[] {
  const type = fields.find(({ id }) => id === fieldId)?.type;
  if (fieldId === undefined || type === 'date' || type === 'expiryDate') return [];
  return [`Date field "${fieldId}" is not declared before its use`];
}

function isNarrowerOrEqual(condition: string, otherCondition: string): boolean {
  const { fieldId, optionIds } = parseCondition(condition);
  const other = parseCondition(otherCondition);
  if (fieldId !== other.fieldId) return false;
  if (other.optionIds.length === 0) return true;
  return optionIds.length > 0 && optionIds.every((optionId) => other.optionIds.includes(optionId));
}

/** `conditions` are those of the enclosing {{#if}} tags. */
function listPlaceholderErrors(name: string, conditions: string[], scope: Scope): string[] {
  if (scope.computedNames.includes(name)) return [];
  const field = scope.fields.find(({ id }) => id === name);
  if (!field) return [`Undeclared placeholder {{${name}}}`];
  if (field.options?.some(({ german, english }) => !german || !english)) {
    return [`Placeholder {{${name}}} needs german and english on every option`];
  }
  const guard = field.isOptional ? name : field.when;
  if (
    guard === undefined ||
    conditions.some((condition) => condition === name || isNarrowerOrEqual(condition, guard))
  )
    return [];
  return [`Placeholder {{${name}}} can be empty; put it inside {{#if ${guard}}}`];
}

function listNodeErrors(nodes: TemplateNode[], conditions: string[], scope: Scope): string[] {
  return nodes.flatMap((node) => {
    if (node.type === 'placeholder') return listPlaceholderErrors(node.name, conditions, scope);
    if (node.type !== 'if') return [];
    return [
      ...listConditionErrors(node.condition, scope.fields),
      ...listNodeErrors(node.thenNodes, [...conditions, node.condition], scope),
      ...listNodeErrors(node.elseNodes ?? [], conditions, scope),
    ];
  });
}

function listTextErrors(text: string | undefined, scope: Scope): string[] {
  const result = parseTemplateText(text ?? '');
  return 'error' in result ? [result.error] : listNodeErrors(result.nodes, [], scope);
}

function checkFields({ fields, senderAddressField }: LetterTemplate, reportErrors: ReportErrors): void {
  const missingIds = ADDRESS_FIELD_IDS.filter((fieldId) => !fields.some(({ id }) => id === fieldId));
  reportErrors(
    'fields',
    missingIds.map((fieldId) => `Every letter needs the field "${fieldId}"`),
  );
  reportErrors('senderAddressField', listConditionErrors(senderAddressField, fields));
  fields.forEach((field, index) => {
    const earlierFields = fields.slice(0, index);
    const fieldPath = `fields.${index}`;
    if (earlierFields.some(({ id }) => id === field.id)) {
      reportErrors(`${fieldPath}.id`, [`Duplicate field "${field.id}"`]);
    }
    if (field.type === 'choice' && !field.options?.length) {
      reportErrors(`${fieldPath}.options`, ['Expected at least one option']);
    }
    reportErrors(`${fieldPath}.when`, listConditionErrors(field.when, earlierFields));
    if (field.notBefore !== 'today') {
      reportErrors(`${fieldPath}.notBefore`, listDateFieldErrors(field.notBefore, earlierFields));
    }
  });
}

function checkNotice({ notice, fields }: LetterTemplate, reportErrors: ReportErrors): void {
  notice.forEach((item, index) => {
    reportErrors(`notice.${index}.dateField`, listDateFieldErrors(item.dateField, fields));
    if (item.type !== 'termination') return;
    const computedNames = item.alternativeRule ? NOTE_PLACEHOLDERS : [];
    reportErrors(`notice.${index}.note`, listTextErrors(item.note, { fields: [], computedNames }));
    if (typeof item.rule === 'string') return;
    reportErrors(`notice.${index}.rule`, [
      ...listDateFieldErrors(item.rule.termEndField, fields),
      ...listConditionErrors(item.rule.noticeMonthsField, fields),
    ]);
  });
}

/** Reports each placeholder, condition and date rule of `template` that refers to nothing declared. */
export function checkLetterTemplate(reader: ContentReader, template: LetterTemplate): void {
  const reportErrors: ReportErrors = (fieldPath, messages) => {
    for (const message of new Set(messages)) reader.reportError(template, fieldPath, message);
  };
  checkFields(template, reportErrors);
  checkNotice(template, reportErrors);
  for (const listKey of ['notice', 'enclosures', 'warnings', 'tips'] as const) {
    template[listKey].forEach(({ when }, index) =>
      reportErrors(`${listKey}.${index}.when`, listConditionErrors(when, template.fields)),
    );
  }

  const hasEndDate = template.notice.some(({ type }) => type === 'termination');
  const scope = { fields: template.fields, computedNames: hasEndDate ? ['endDate'] : [] };
  for (const textKey of TEXT_KEYS) reportErrors(textKey, listTextErrors(template[textKey], scope));
  for (const language of ['german', 'english'] as const) {
    reportErrors(`receipt.${language}`, listTextErrors(template.receipt?.[language], scope));
    template.enclosures.forEach((enclosure, index) =>
      reportErrors(`enclosures.${index}.${language}`, listTextErrors(enclosure[language], scope)),
    );
  }
}

export function checkFollowUpText(reader: ContentReader, text: LetterText): void {
  const scope = { fields: [], computedNames: ['letterDate', 'letterSubject'] };
  for (const textKey of TEXT_KEYS) {
    for (const message of listTextErrors(text[textKey], scope)) reader.reportError(text, textKey, message);
  }
}
