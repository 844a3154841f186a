import { expect } from "@playwright/test";

import { addTask, plainImage } from "../../../apps/server/tests/support/task-samples.ts";
import { button } from "./screen.ts";

export async function expectTitles(page, titles) {
  const listed = () =>
    page
      .getByRole("group")
      .evaluateAll((cards) =>
        cards
          .sort((one, other) => one.getBoundingClientRect().top - other.getBoundingClientRect().top)
          .map((card) => card.ariaLabel),
      );
  await expect.poll(listed).toEqual(titles);
}

/** A task for a new vehicle: by default an open collection, assigned to the operator. */
export async function taskFor(fleet, vehicle, fields = {}) {
  return addTask(fleet, { vehicleIds: [(await fleet.addVehicle(vehicle)).id], ...fields });
}

export async function readTask(fleet, { id }) {
  return (await fleet.supervisor.get(`/tasks/${id}`)).body;
}

export async function choosePhoto(page, buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    button(page, "Choose photo").click(),
  ]);
  await chooser.setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer });
}

export const photoOn = (page) => page.getByRole("img", { name: "Photo of the finished work" });

/** From the list. */
export async function complete(page, { title }, { notes = "", photo = false } = {}) {
  await button(page, `Complete: ${title}`).click();
  await page.getByRole("textbox", { name: "Notes" }).fill(notes);
  if (photo) {
    await choosePhoto(page, await plainImage(2000, 1000).jpeg().toBuffer());
    await expect(photoOn(page)).toBeVisible();
  }
  await button(page, "Mark as done").click();
  await expect(page).toHaveURL("/tasks");
}
