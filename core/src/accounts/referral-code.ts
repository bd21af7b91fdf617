import { z } from 'zod';

export const REFERRAL_CODE_LENGTH = 8;

export const referralCodeSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s-]/g, '').toUpperCase())
  .regex(
    new RegExp(`^[A-Z0-9]{${REFERRAL_CODE_LENGTH}}$`),
    `A referral code has ${REFERRAL_CODE_LENGTH} letters and digits.`,
  );
