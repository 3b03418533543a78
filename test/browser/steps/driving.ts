export const tap = (page, name) => page.getByRole('button', { name, exact: true }).click();

/** From Trips or the trip's own screen. A test booking's pickup is not today, so the app asks. */
export async function startTripEarly(page) {
  await tap(page, 'Start trip');
  await tap(page, 'Start now');
}

/** Works through a running trip's one pickup and one delivery. */
export async function driveToDelivery(page) {
  for (const step of ['Arrived', 'Loaded', 'Arrived', 'Unloaded', 'Confirm delivery'])
    await tap(page, step);
}
