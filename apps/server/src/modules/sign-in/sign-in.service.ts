import { createHmac, randomInt } from "node:crypto";

import { MINUTE_MS } from "@kerbhound/domain/durations";
import type { Operator } from "@kerbhound/domain/operator";
import {
  CODE_LENGTH,
  CODE_LIFETIME_MIN,
  NOT_AN_OPERATOR,
  type CodeAnswer,
  type SignedIn,
} from "@kerbhound/domain/sign-in";
import { Inject, Injectable } from "@nestjs/common";

import { hashBearerSecret, newBearerSecret } from "../../common/access/bearer-secrets.ts";
import { Postgres } from "../../common/database/postgres.ts";
import { explainError } from "../../common/errors/explain-error.ts";
import { Refusal, unavailable } from "../../common/errors/refusal.ts";
import { SETTINGS, type Settings } from "../../config/settings.ts";
import { OperatorsRepository } from "../accounts/operators.repository.ts";
import { SessionsRepository } from "../accounts/sessions.repository.ts";
import { SignInAttemptsRepository } from "../accounts/sign-in-attempts.repository.ts";
import { MailService } from "../mail/mail.service.ts";
import { codeLetter } from "./code-letter.ts";
import { checkMayAskForCode, checkMayGuess } from "./sign-in-limits.ts";

/** Mail can be slow, so asking again does not at once spoil the code that is on its way. */
const CODES_KEPT_VALID = 3;
const SESSION_DAYS = 30;

@Injectable()
export class SignInService {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly postgres: Postgres,
    private readonly operators: OperatorsRepository,
    private readonly sessions: SessionsRepository,
    private readonly attempts: SignInAttemptsRepository,
    private readonly mail: MailService,
  ) {}

  async sendCode(email: string, requester: string): Promise<void> {
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
    const { operator, codeId } = await this.postgres.transaction(async () => {
      const operator = await this.lockOperator(email);
      checkMayAskForCode(await this.attempts.listCodes(operator), requester);
      const codeId = await this.attempts.addCode(operator, this.hash(operator, code), requester);
      return { operator, codeId };
    });

    // Sent outside the transaction, so that a slow mail server holds no database connection.
    try {
      await this.mail.send(email, codeLetter(code));
    } catch (error) {
      await this.attempts.removeCodes(operator, codeId);
      // A mail server may quote the subject in its refusal, which is logged.
      const cause = explainError(error).replaceAll(code, "[code]");
      throw unavailable("mail_failed", "The e-mail could not be sent. Try again soon.", cause);
    }
    await this.attempts.markCodeSent(operator, codeId);
  }

  async verify({ email, code }: CodeAnswer, requester: string): Promise<SignedIn> {
    const signedIn = await this.postgres.transaction(async () => {
      const operator = await this.lockOperator(email);
      checkMayGuess(await this.attempts.listWrongGuesses(operator), requester);
      if (await this.isValid(operator, code)) return this.openSession(operator);
      // Throwing here would roll back the guess, which must count.
      await this.attempts.addWrongGuess(operator, requester);
      return undefined;
    });
    if (!signedIn) throw new Refusal(400, "wrong_code", "That code is wrong or has expired");
    return signedIn;
  }

  signOut(tokenHash: string): Promise<void> {
    return this.sessions.end(tokenHash);
  }

  private async lockOperator(email: string): Promise<Operator> {
    const member = await this.operators.lockByEmail(email);
    if (!member || member.disabled) throw new Refusal(403, "not_an_operator", NOT_AN_OPERATOR);
    const { disabled, ...operator } = member;
    return operator;
  }

  private async isValid(operator: Operator, code: string): Promise<boolean> {
    const hash = this.hash(operator, code);
    return (await this.attempts.listCodes(operator))
      .filter(({ sent }) => sent)
      .slice(0, CODES_KEPT_VALID)
      .some(({ codeHash, ageMs }) => codeHash === hash && ageMs < CODE_LIFETIME_MIN * MINUTE_MS);
  }

  private async openSession(operator: Operator): Promise<SignedIn> {
    const token = newBearerSecret("khs");
    await this.attempts.removeCodes(operator);
    await this.sessions.open(operator, hashBearerSecret(token), SESSION_DAYS);
    return { token, operator };
  }

  /** Keyed, because a copy of the database could be tried against all million codes in a second. */
  private hash({ id }: Operator, code: string): string {
    return createHmac("sha256", this.settings.AUTH_SECRET).update(`${id}:${code}`).digest("hex");
  }
}
