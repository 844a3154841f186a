import { errorReplySchema } from "@kerbhound/domain/primitives";
import type { INestApplication } from "@nestjs/common";
import { DiscoveryService, Reflector } from "@nestjs/core";
import { DocumentBuilder, SwaggerModule, type OpenAPIObject } from "@nestjs/swagger";

import { OpenTo, type Audience } from "./access/access.decorators.ts";

const BEARERS: Record<Exclude<Audience, "anyone">, string> = {
  operator: "The session token of an operator or a supervisor, from POST /auth/verify",
  supervisor: "The session token of a supervisor",
  gateway: "A fleet's gateway key, from the admin command `key create`",
};

/** Reads the guard's own metadata. An operation's id is `Controller_method`. */
function audiencesOf(app: INestApplication, operationId: string): Audience[] {
  const [name, method = ""] = operationId.split("_");
  const controllers = app.get(DiscoveryService).getControllers();
  const controller = controllers.find((found) => found.name === name)?.metatype;
  if (!controller) return [];
  const targets = [controller.prototype[method], controller];
  return app.get(Reflector).getAllAndOverride(OpenTo, targets) ?? [];
}

function describeRoutes(app: INestApplication): OpenAPIObject {
  const outline = new DocumentBuilder()
    .setTitle("Kerbhound")
    .setDescription("The calls of the field app and of a fleet's IoT gateway.")
    .setVersion("1")
    .addGlobalResponse({
      status: "default",
      description: "An error, whose message is fit to show",
      standardSchema: errorReplySchema.meta({ id: "Error" }),
    });
  for (const [name, description] of Object.entries(BEARERS)) {
    outline.addSecurity(name, { type: "http", scheme: "bearer", description });
  }

  const document = SwaggerModule.createDocument(app, outline.build());
  for (const operation of Object.values(document.paths).flatMap(Object.values)) {
    operation.security = audiencesOf(app, operation.operationId)
      .filter((audience) => audience !== "anyone")
      .map((audience) => ({ [audience]: [] }));
    // No route needs a query, but the generator overlooks a schema's `.optional()`.
    for (const parameter of operation.parameters) parameter.required = parameter.in === "path";
  }
  return document;
}

/** The document is built when it is first asked for, from the schemas that check the requests. */
export function serveOpenApi(app: INestApplication): void {
  let document: OpenAPIObject | undefined;
  SwaggerModule.setup("openapi", app, () => (document ??= describeRoutes(app)), {
    ui: false,
    raw: ["json"],
    jsonDocumentUrl: "openapi.json",
  });
}
