import type { Registration } from "@kerbhound/domain/gateway";

export interface RegistrationProblem {
  index: number;
  field?: string | undefined;
  reason: string;
  /** The earlier item, when two in the same list clash. */
  otherIndex?: number | undefined;
}

export interface RegistrationPlan {
  added: Registration[];
  updated: Registration[];
  unchanged: number;
  clashes: RegistrationProblem[];
}

interface Bindings {
  byCode: ReadonlyMap<string, Registration>;
  byDevice: ReadonlyMap<string, Registration>;
}

/** Codes that differ only in case are one code to whoever reads or types them. */
export function foldCode(code: string): string {
  return code.normalize("NFKC").toLowerCase();
}

/**
 * Sorts registrations against those stored, keeping codes and devices one to one. A gateway may
 * repeat a pair, as it may repeat anything; in a supplier's list a repeat is a mistake.
 */
export function planRegistrations(
  items: ReadonlyMap<number, Registration>,
  stored: Bindings,
  repeats: "allowed" | "refused",
): RegistrationPlan {
  const plan: RegistrationPlan = { added: [], updated: [], unchanged: 0, clashes: [] };
  const indexOfCode = new Map<string, number>();
  const indexOfDevice = new Map<string, number>();
  const latestByCode = new Map<string, Registration>();

  function clashOf({
    code,
    deviceId,
  }: Registration): Omit<RegistrationProblem, "index"> | undefined {
    const sameCode = indexOfCode.get(foldCode(code));
    const sameDevice = indexOfDevice.get(deviceId);
    if (sameCode !== undefined) {
      if (sameCode === sameDevice && repeats === "allowed") return undefined;
      return { field: "code", reason: `Code ${code} is listed twice`, otherIndex: sameCode };
    }
    if (sameDevice !== undefined) {
      const reason = `Device ${deviceId} is listed twice`;
      return { field: "deviceId", reason, otherIndex: sameDevice };
    }
    const boundDevice = stored.byCode.get(foldCode(code))?.deviceId ?? deviceId;
    if (boundDevice !== deviceId) {
      return { field: "code", reason: `${code} already has device ${boundDevice}` };
    }
    const boundCode = stored.byDevice.get(deviceId)?.code ?? code;
    if (boundCode !== code) {
      return { field: "deviceId", reason: `Device ${deviceId} already belongs to ${boundCode}` };
    }
    return undefined;
  }

  for (const [index, item] of items) {
    const clash = clashOf(item);
    if (clash) {
      plan.clashes.push({ index, ...clash });
    } else {
      indexOfCode.set(foldCode(item.code), index);
      indexOfDevice.set(item.deviceId, index);
      latestByCode.set(foldCode(item.code), item);
    }
  }
  for (const item of latestByCode.values()) {
    const known = stored.byCode.get(foldCode(item.code));
    if (!known) plan.added.push(item);
    else if (known.model !== item.model) plan.updated.push(item);
    else plan.unchanged++;
  }
  return plan;
}
