/** `fieldId` holds if the field has a value; `fieldId=a,b` holds if the value is `a` or `b`. */
export const CONDITION_PATTERN = /^\w+(=\w+(,\w+)*)?$/;

const TAG_PATTERN = /\{\{([^{}]*)\}\}/;
const IF_PREFIX = '#if ';

type ConditionalNode = {
  type: 'if';
  condition: string;
  thenNodes: TemplateNode[];
  elseNodes?: TemplateNode[];
};

export type TemplateNode =
  | { type: 'text'; text: string }
  | { type: 'placeholder'; name: string }
  | { type: 'plural'; singular: string; plural: string }
  | ConditionalNode;

type Values = Readonly<Record<string, string>>;

export type TemplateContext = {
  /** What conditions are evaluated against. A field without a value has no key. */
  values: Values;
  isPlural: boolean;
  formatPlaceholder: (name: string) => string;
};

export function parseCondition(condition: string): { fieldId: string; optionIds: string[] } {
  const [fieldId = '', optionList] = condition.split('=');
  return { fieldId, optionIds: optionList?.split(',') ?? [] };
}

/** An absent condition always holds. */
export function isConditionMet(condition: string | undefined, values: Values): boolean {
  if (condition === undefined) return true;
  const { fieldId, optionIds } = parseCondition(condition);
  const value = values[fieldId];
  return value !== undefined && (optionIds.length === 0 || optionIds.includes(value));
}

export function selectApplicableItems<Item extends { when?: string }>(items: Item[], values: Values): Item[] {
  return items.filter(({ when }) => isConditionMet(when, values));
}

function parseTag(tag: string): TemplateNode | null {
  if (/^\w+$/.test(tag)) return { type: 'placeholder', name: tag };
  if (tag.startsWith(IF_PREFIX)) {
    const condition = tag.slice(IF_PREFIX.length);
    return CONDITION_PATTERN.test(condition) ? { type: 'if', condition, thenNodes: [] } : null;
  }
  const [singular = '', plural, ...surplusForms] = tag.split('|');
  return plural === undefined || surplusForms.length > 0 ? null : { type: 'plural', singular, plural };
}

/** Parses `{{name}}`, `{{singular|plural}}` and `{{#if condition}}…{{else}}…{{/if}}`. */
export function parseTemplateText(text: string): { nodes: TemplateNode[] } | { error: string } {
  const rootNodes: TemplateNode[] = [];
  const openNodes: ConditionalNode[] = [];
  // Splitting at a capturing pattern yields text at even indexes and tag contents at odd indexes.
  for (const [index, token] of text.split(TAG_PATTERN).entries()) {
    const openNode = openNodes.at(-1);
    const siblingNodes = openNode?.elseNodes ?? openNode?.thenNodes ?? rootNodes;
    if (index % 2 === 0) {
      if (/[{}]/.test(token)) return { error: `Unmatched brace in "${token.trim()}"` };
      siblingNodes.push({ type: 'text', text: token });
    } else if (token === 'else') {
      if (!openNode || openNode.elseNodes) return { error: '{{else}} has no matching {{#if}}' };
      openNode.elseNodes = [];
    } else if (token === '/if') {
      if (!openNodes.pop()) return { error: '{{/if}} has no matching {{#if}}' };
    } else {
      const node = parseTag(token);
      if (!node) return { error: `Invalid tag {{${token}}}` };
      siblingNodes.push(node);
      if (node.type === 'if') openNodes.push(node);
    }
  }
  const [unclosedNode] = openNodes;
  return unclosedNode ? { error: `{{#if ${unclosedNode.condition}}} has no {{/if}}` } : { nodes: rootNodes };
}

function renderNode(node: TemplateNode, context: TemplateContext): string {
  switch (node.type) {
    case 'text':
      return node.text;
    case 'placeholder':
      return context.formatPlaceholder(node.name);
    case 'plural':
      return context.isPlural ? node.plural : node.singular;
    case 'if': {
      const branchNodes = isConditionMet(node.condition, context.values) ? node.thenNodes : node.elseNodes;
      return (branchNodes ?? []).map((childNode) => renderNode(childNode, context)).join('');
    }
  }
}

/** Values are inserted after parsing, so a value that looks like a tag is printed as typed. */
export function fillTemplateText(text: string, context: TemplateContext): string {
  const result = parseTemplateText(text);
  if ('error' in result) throw new Error(`fillTemplateText: ${result.error} in text=${text}`);
  return result.nodes.map((node) => renderNode(node, context)).join('');
}
