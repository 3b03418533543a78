import { expect, PHONE, test } from './fixtures';
import { bookRoadLoad } from './steps/booking';
import { driveToDelivery, startTripEarly } from './steps/driving';
import { newAddress, signUp } from './steps/sign-in';
import { sendInvitation } from './steps/workspace';

const openSection = (page, name) => page.getByLabel('Main navigation').getByText(name).click();

test('two new companies sign up, link, and take a load from booking to delivered', async ({
  open,
  stack,
}) => {
  const anouk = { email: newAddress('anouk'), name: 'Anouk de Vries', company: 'Maasdal Foods' };
  const kasia = { email: newAddress('kasia'), name: 'Kasia Nowak', company: 'Warta Trans' };
  const marek = { email: newAddress('marek'), name: 'Marek Wiśniewski', company: 'Warta Trans' };
  const shipperPage = await open();
  const carrierPage = await open();
  const driverPage = await open(undefined, '/', PHONE);

  await test.step('the shipper signs up and invites a carrier', async () => {
    await signUp(shipperPage, stack, { ...anouk, kind: 'Shipper' });
    await openSection(shipperPage, 'Workspace');
    await shipperPage.getByRole('tab', { name: 'Partners' }).click();
    await sendInvitation(shipperPage, 'Invite partner', kasia.email);
  });

  await test.step('the carrier signs up, accepts and invites a driver', async () => {
    await signUp(carrierPage, stack, { ...kasia, kind: 'Carrier' });
    await openSection(carrierPage, 'Workspace');
    await carrierPage
      .getByRole('group', { name: anouk.company })
      .getByRole('button', { name: 'Accept' })
      .click();
    await expect(carrierPage.getByRole('button', { name: anouk.company })).toContainText('Active');
    await carrierPage.getByRole('tab', { name: 'Members' }).click();
    await sendInvitation(carrierPage, 'Invite colleague', marek.email);
    await signUp(driverPage, stack, marek);
  });

  const { ref } = await test.step('the shipper books', async () => {
    await openSection(shipperPage, 'Shipments');
    const booking = await bookRoadLoad(shipperPage, { carrier: kasia.company });
    await shipperPage.getByRole('button', { name: 'Open shipment' }).click();
    return booking;
  });

  await test.step('the carrier accepts and assigns', async () => {
    await openSection(carrierPage, 'Shipments');
    await carrierPage.getByRole('button', { name: ref }).click();
    await carrierPage.getByRole('button', { name: 'Accept', exact: true }).click();
    await carrierPage.getByRole('button', { name: 'Assign driver' }).click();
    await carrierPage.getByRole('radio', { name: marek.name }).click();
    await carrierPage.getByLabel('Vehicle plate').fill('PO 4471K');
    await carrierPage.getByRole('button', { name: 'Assign', exact: true }).click();
  });

  await test.step('the driver delivers', async () => {
    await startTripEarly(driverPage);
    await driveToDelivery(driverPage);
  });

  await openSection(shipperPage, 'Shipments');
  await shipperPage.getByRole('searchbox').fill(ref);
  await expect(shipperPage.getByRole('button', { name: ref })).toContainText('Delivered');
});
