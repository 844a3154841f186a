import { z } from "zod";

import { operatorSchema } from "./operator.ts";

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MIN = 10;
export const NOT_AN_OPERATOR = "Not an operator of any fleet";

const EMAIL_RULE = "Enter an e-mail address, such as name@example.com";
export const emailSchema = z
  .string(EMAIL_RULE)
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email(EMAIL_RULE));

export const signInCodeSchema = z
  .string("Enter the six digits from the e-mail")
  .trim()
  .regex(new RegExp(`^[0-9]{${CODE_LENGTH}}$`));

export const codeRequestSchema = z.object({ email: emailSchema });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const codeAnswerSchema = codeRequestSchema.extend({ code: signInCodeSchema });
export type CodeAnswer = z.infer<typeof codeAnswerSchema>;

export const signedInSchema = z.object({ token: z.string(), operator: operatorSchema });
export type SignedIn = z.infer<typeof signedInSchema>;
