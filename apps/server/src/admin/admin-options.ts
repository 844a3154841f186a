import { idSchema, textSchema } from "@kerbhound/domain/primitives";
import { InvalidArgumentError, Option } from "commander";
import { z } from "zod";

/** Lets Commander check an option's value against a schema. */
export function parsedBy<Value>(schema: z.ZodType<Value>): (typed: string) => Value {
  return (typed) => {
    const result = schema.safeParse(typed);
    if (!result.success) throw new InvalidArgumentError(`${result.error.issues[0]?.message}.`);
    return result.data;
  };
}

export const parseName = parsedBy(
  textSchema(1, 100).regex(/^\P{Cc}*$/u, "Must be one line of text"),
);

export function wholeNumber(min: number, max: number): (typed: string) => number {
  const rule = `Must be a whole number from ${min} to ${max}`;
  return parsedBy(
    z.string().regex(/^\d+$/, rule).transform(Number).pipe(z.number(rule).min(min).max(max)),
  );
}

export function fleetOption({ mandatory = true } = {}): Option {
  const description = mandatory ? "the fleet's id, from `fleet list`" : "only this fleet's";
  return new Option("--fleet <id>", description)
    .argParser(parsedBy(idSchema))
    .makeOptionMandatory(mandatory);
}

export function checkChangesSomething(changes: object): void {
  if (Object.keys(changes).length === 0) {
    throw new Error("Name something to change. Add --help to see the options.");
  }
}
