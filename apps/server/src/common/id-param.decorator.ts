import { idSchema } from "@kerbhound/domain/primitives";
import { Param } from "@nestjs/common";

/** The route's `:id`, checked before it reaches SQL. */
export function IdParam(): ParameterDecorator {
  return Param("id", { schema: idSchema });
}
