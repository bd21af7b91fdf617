import { LIMIT_MESSAGES, MAX_CONDITIONS, MAX_GROUP_DEPTH, MAX_OPERAND_DEPTH } from '../limits';

const CHILD_OPERAND_KEYS = ['left', 'right', 'operand', 'source'] as const;

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function hasOperandsDeeperThan(node: Record<string, unknown>, maxDepth: number): boolean {
  return CHILD_OPERAND_KEYS.some((key) => {
    const child = node[key];
    return isRecord(child) && (maxDepth === 0 || hasOperandsDeeperThan(child, maxDepth - 1));
  });
}

/**
 * Returns the message of the first size limit that an unvalidated group or condition exceeds.
 * The traversal stops there, so deep, huge or cyclic input costs no more than valid input.
 */
export function findExceededSizeLimit(root: unknown): string | undefined {
  let leafCount = 0;

  function checkItem(item: unknown, groupDepth: number): string | undefined {
    if (isRecord(item) && hasOperandsDeeperThan(item, MAX_OPERAND_DEPTH)) {
      return LIMIT_MESSAGES.operandDepth;
    }
    const children: unknown[] = isRecord(item) && Array.isArray(item.items) ? item.items : [];
    if (children.length === 0) {
      leafCount += 1;
      return leafCount > MAX_CONDITIONS ? LIMIT_MESSAGES.conditionCount : undefined;
    }
    if (groupDepth > MAX_GROUP_DEPTH) return LIMIT_MESSAGES.groupDepth;
    for (const child of children) {
      const message = checkItem(child, groupDepth + 1);
      if (message) return message;
    }
    return undefined;
  }

  return checkItem(root, 1);
}
