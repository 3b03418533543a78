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
  const { x, y, width, height } = await page.getByRole('img', { name: 'Sign here' }).boundingBox();
  await page.mouse.move(x + 0.1 * width, y + 0.9 * height);
  await page.mouse.down();
  await page.mouse.move(x + 0.2 * width, y + 0.25 * height);
  await page.mouse.move(x + 0.6 * width, y + 0.5 * height);
  await page.mouse.up();
  await tap(page, 'Done');
}
