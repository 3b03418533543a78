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
