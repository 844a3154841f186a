import { Injectable } from "@nestjs/common";

import { Postgres } from "../../common/database/postgres.ts";
import { conflict, notFound, type Refusal } from "../../common/errors/refusal.ts";
import {
  OperatorsRepository,
  type NewOperator,
  type StaffEdit,
  type StaffMember,
} from "./operators.repository.ts";
import { SessionsRepository } from "./sessions.repository.ts";
import { SignInAttemptsRepository } from "./sign-in-attempts.repository.ts";

function addressTaken(email: string): Refusal {
  return conflict("email_taken", `${email} already belongs to an operator`);
}

/** What an administrator does to operators' accounts. */
@Injectable()
export class StaffService {
  constructor(
    private readonly postgres: Postgres,
    private readonly operators: OperatorsRepository,
    private readonly sessions: SessionsRepository,
    private readonly attempts: SignInAttemptsRepository,
  ) {}

  async add(operator: NewOperator): Promise<StaffMember> {
    const added = await this.operators.add(operator);
    if (!added) throw addressTaken(operator.email);
    return added;
  }

  edit(email: string, edit: StaffEdit, { unblock = false } = {}): Promise<StaffMember> {
    return this.postgres.transaction(async () => {
      const member = await this.operators.lockByEmail(email);
      if (!member) throw notFound(`Operator ${email}`);
      const newEmail = edit.email === email ? undefined : edit.email;
      if (newEmail && (await this.operators.lockByEmail(newEmail))) throw addressTaken(newEmail);

      const losesAccess = edit.disabled || newEmail !== undefined;
      if (losesAccess) await this.sessions.endAll(member);
      if (losesAccess || unblock) await this.attempts.removeCodes(member);
      if (unblock) await this.attempts.removeWrongGuesses(member);
      return this.operators.edit(member, edit);
    });
  }
}
