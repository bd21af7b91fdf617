export const MAX_CONDITIONS = 40;
export const MAX_GROUP_DEPTH = 4;
export const MAX_CONDITION_LENGTH = 300;
export const MAX_OFFSET = 500;
/** Longer than the name of any indicator, output or instrument. */
export const MAX_NAME_LENGTH = 60;

/** The text of a whole group, with room for the connective and brackets around each condition. */
export const MAX_TEXT_LENGTH = MAX_CONDITIONS * (MAX_CONDITION_LENGTH + 20);

/**
 * Firestore allows field paths of 20 segments. A document may hold the root group at segment 3,
 * each group level adds 2 (`items`, index), and so does a parameter (`params`, index).
 */
export const MAX_OPERAND_DEPTH = 20 - 3 - 2 * MAX_GROUP_DEPTH - 2;

export const LIMIT_MESSAGES = {
  conditionCount: `Maximum ${MAX_CONDITIONS} conditions`,
  groupDepth: `Groups can be nested at most ${MAX_GROUP_DEPTH} deep`,
  conditionLength: `Maximum ${MAX_CONDITION_LENGTH} characters in a condition`,
  operandDepth: `A calculation can be at most ${MAX_OPERAND_DEPTH} steps deep. Simplify it, or split the condition`,
  offset: `Bars ago must be a whole number from 0 to ${MAX_OFFSET}`,
} as const;
