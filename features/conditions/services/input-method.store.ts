import { createUserStore, type UserStore } from '@/shared/stores/user-storage';

export const INPUT_METHODS = ['tap', 'type'] as const;
export type InputMethod = (typeof INPUT_METHODS)[number];

/** A condition opens with the method that was used last. */
export const useInputMethodStore: UserStore<{ inputMethod: InputMethod }> = createUserStore<{
  inputMethod: InputMethod;
}>('conditionInputMethod', { inputMethod: 'tap' });
