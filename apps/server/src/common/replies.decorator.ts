import { applyDecorators } from "@nestjs/common";
import { ApiOperation, ApiResponse } from "@nestjs/swagger";
import type { ZodType } from "zod";

/** Describes a route in the OpenAPI document. The reply is not checked against `schema`. */
export function Replies(summary: string, schema?: ZodType): MethodDecorator {
  return applyDecorators(
    ApiOperation({ summary }),
    ApiResponse({ status: "2XX", description: "Done", ...(schema && { standardSchema: schema }) }),
  );
}
