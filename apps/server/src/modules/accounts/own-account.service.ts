import { insightKindSchema } from "@kerbhound/domain/insight";
import type { Me, MeEdit } from "@kerbhound/domain/me";
import { Injectable } from "@nestjs/common";

import type { OperatorCaller } from "../../common/access/access.types.ts";
import { FleetsRepository } from "./fleets.repository.ts";
import { OperatorsRepository } from "./operators.repository.ts";
import { SessionsRepository } from "./sessions.repository.ts";

@Injectable()
export class OwnAccountService {
  constructor(
    private readonly fleets: FleetsRepository,
    private readonly operators: OperatorsRepository,
    private readonly sessions: SessionsRepository,
  ) {}

  async read(caller: OperatorCaller): Promise<Me> {
    const { muted, ...operator } = await this.operators.withMutedKinds(caller);
    const toggles = insightKindSchema.options.map((kind) => [kind, !muted.includes(kind)]);
    return {
      operator,
      fleet: await this.fleets.get(caller.fleetId),
      pushToken: await this.sessions.findPushToken(caller.tokenHash),
      notifications: Object.fromEntries(toggles),
    };
  }

  async edit(caller: OperatorCaller, { pushToken, notifications }: MeEdit): Promise<Me> {
    if (notifications) await this.operators.setNotifications(caller, notifications);
    if (pushToken !== undefined) await this.sessions.setPushToken(caller.tokenHash, pushToken);
    return this.read(caller);
  }
}
