export const tap = (page, name) => page.getByRole('button', { name, exact: true }).click();

/** From Trips or the trip's own screen. The app asks first, unless the pickup's day has begun. */
export async function startTripEarly(page) {
  await tap(page, 'Start trip');
  const next = page.getByRole('button', { name: /^(Start now|Arrived)$/ });
  if ((await next.getAttribute('aria-label')) === 'Start now') await next.click();
}

/** Works through a running trip's one pickup and one delivery. */
export async function driveToDelivery(page) {
  for (const step of ['Arrived', 'Loaded', 'Arrived', 'Unloaded', 'Confirm delivery'])
    await tap(page, step);
}

/** Draws a three-point stroke. The stop's proof sheet must be open on `page`. */
export async function drawSignature(page) {
  await tap(page, 'Take signature');
  const { x, y } = await page.getByRole('img', { name: 'Sign here' }).boundingBox();
  await page.mouse.move(x + 35, y + 105);
  await page.mouse.down();
  await page.mouse.move(x + 70, y + 35);
  await page.mouse.move(x + 210, y + 70);
  await page.mouse.up();
  await tap(page, 'Done');
}
