import type { InsightKind } from "@kerbhound/domain/insight";
import type { Colleague, Operator } from "@kerbhound/domain/operator";
import { Injectable } from "@nestjs/common";

import { Postgres } from "../../common/database/postgres.ts";

export type OperatorKey = Pick<Operator, "fleetId" | "id">;
export type NewOperator = Pick<Operator, "fleetId" | "email" | "displayName" | "role">;
export type StaffMember = Operator & { disabled: boolean };
export type StaffEdit = {
  [Field in "email" | "displayName" | "role" | "disabled"]?: StaffMember[Field] | undefined;
};

const OPERATOR = `id, auth_id AS "authId", fleet_id AS "fleetId", role,
  display_name AS "displayName", email, created_at AS "createdAt"`;
const STAFF_MEMBER = `${OPERATOR}, disabled_at IS NOT NULL AS disabled`;

@Injectable()
export class OperatorsRepository {
  constructor(private readonly postgres: Postgres) {}

  /** Gives nothing if the address is taken. */
  add({ fleetId, email, displayName, role }: NewOperator): Promise<StaffMember | undefined> {
    return this.postgres.first<StaffMember>(
      `INSERT INTO operators (fleet_id, email, display_name, role) VALUES ($1, $2, $3, $4)
       ON CONFLICT (email) DO NOTHING RETURNING ${STAFF_MEMBER}`,
      [fleetId, email, displayName, role],
    );
  }

  /** Holds the account until the transaction ends, so that its sign-ins and edits take turns. */
  lockByEmail(email: string): Promise<StaffMember | undefined> {
    return this.postgres.first<StaffMember>(
      `SELECT ${STAFF_MEMBER} FROM operators WHERE email = $1 FOR NO KEY UPDATE`,
      [email],
    );
  }

  edit({ fleetId, id }: OperatorKey, edit: StaffEdit): Promise<StaffMember> {
    return this.postgres.one<StaffMember>(
      `UPDATE operators SET email = coalesce($3, email), display_name = coalesce($4, display_name),
         role = coalesce($5, role),
         disabled_at = CASE $6::boolean
           WHEN true THEN coalesce(disabled_at, now()) WHEN false THEN NULL ELSE disabled_at END
       WHERE fleet_id = $1 AND id = $2 RETURNING ${STAFF_MEMBER}`,
      [fleetId, id, edit.email, edit.displayName, edit.role, edit.disabled],
    );
  }

  listStaff(fleetId: string | undefined): Promise<StaffMember[]> {
    return this.postgres.rows<StaffMember>(
      `SELECT ${STAFF_MEMBER} FROM operators WHERE fleet_id = coalesce($1, fleet_id)
       ORDER BY fleet_id, email`,
      [fleetId],
    );
  }

  listColleagues(fleetId: string): Promise<Colleague[]> {
    return this.postgres.rows<Colleague>(
      `SELECT id, role, display_name AS "displayName" FROM operators
       WHERE fleet_id = $1 AND disabled_at IS NULL ORDER BY lower(display_name), id`,
      [fleetId],
    );
  }

  withMutedKinds({ fleetId, id }: OperatorKey): Promise<Operator & { muted: InsightKind[] }> {
    return this.postgres.one(
      `SELECT ${OPERATOR}, muted_insight_kinds AS muted FROM operators
       WHERE fleet_id = $1 AND id = $2`,
      [fleetId, id],
    );
  }

  /** One statement, so that two toggles sent together both hold. */
  async setNotifications(
    { fleetId, id }: OperatorKey,
    toggles: Partial<Record<InsightKind, boolean>>,
  ): Promise<void> {
    await this.postgres.rows(
      `UPDATE operators SET muted_insight_kinds = ARRAY(
         SELECT kind FROM unnest(muted_insight_kinds) kind WHERE NOT $3::jsonb ? kind
         UNION SELECT key FROM jsonb_each($3) WHERE value = 'false')
       WHERE fleet_id = $1 AND id = $2`,
      [fleetId, id, toggles],
    );
  }
}
