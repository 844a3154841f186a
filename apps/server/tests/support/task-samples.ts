import assert from "node:assert/strict";

import sharp from "sharp";

const MOVES_TO = {
  open: [],
  in_progress: ["start"],
  done: ["start", "complete"],
  cancelled: ["cancel"],
};

/** By default an open collection of the fleet's first vehicle, assigned to its operator. */
export async function addTask(fleet, { status = "open", photo = undefined, ...fields } = {}) {
  async function post(path, body) {
    const reply = await fleet.supervisor.post(path, body);
    assert(reply.status < 300, JSON.stringify(reply.body));
    return reply.body;
  }
  const usual = {
    type: "collect",
    vehicleIds: fleet.ids?.slice(0, 1),
    assigneeId: fleet.operator.id,
  };
  let task = await post("/tasks", { ...usual, ...fields });
  for (const move of MOVES_TO[status])
    task = await post(`/tasks/${task.id}/${move}`, move === "complete" ? { photo } : {});
  return task;
}

export function plainImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: "teal" } });
}

export async function samplePhoto(image = plainImage().jpeg()) {
  return (await image.toBuffer()).toString("base64");
}
