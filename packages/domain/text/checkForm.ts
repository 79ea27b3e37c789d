import type { z } from "zod";

export type CheckedForm<T> = {
  value: T | null;
  errors: Partial<Record<keyof T, string>>;
};

/** The clean value, or the first message for each invalid field. */
export function checkForm<T>(
  schema: z.ZodType<T>,
  input: unknown,
): CheckedForm<T> {
  const result = schema.safeParse(input);
  const errors: CheckedForm<T>["errors"] = {};
  for (const issue of result.error?.issues ?? []) {
    errors[issue.path[0] as keyof T] ??= issue.message;
  }
  return { value: result.data ?? null, errors };
}
