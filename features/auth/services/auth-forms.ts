import { z } from 'zod';

import { i18n } from '@/shared/i18n';

export const MIN_PASSWORD_LENGTH = 8;

const t = i18n.getFixedT(null, 'auth');

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email(t('errors.invalidEmail')));

export const signInFormSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, t('errors.passwordRequired')),
});

export const registerFormSchema = z.object({
  email: emailSchema,
  password: z
    .string()
    .min(MIN_PASSWORD_LENGTH, t('errors.passwordTooShort', { count: MIN_PASSWORD_LENGTH })),
});

export const resetFormSchema = z.object({ email: emailSchema });

export type Credentials = z.infer<typeof signInFormSchema>;
