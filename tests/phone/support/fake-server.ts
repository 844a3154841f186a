import { createFakeServer } from "@kerbhound/dev-stand-ins/fake-adapter";
import { KerbhoundRoot } from "@kerbhound/field-app/components/shell/kerbhound-root";
import { createPhoneServices } from "@kerbhound/field-app/lib/services/phone/phone-services";
import axios from "axios";
import { createElement } from "react";

import { launch } from "./app.ts";

/** The phone's own services, but for HTTP, which the fake adapter answers. */
export function launchOnFakeServer({ path = undefined, token = "fixed-token" } = {}) {
  const server = createFakeServer();
  const services = { ...createPhoneServices(), http: axios.create({ adapter: server.adapter }) };
  launch(token, path, createElement(KerbhoundRoot, { services }));
  return server;
}
