import { aBooking, aContainer, dayAt, ROTTERDAM } from '../../freight';
import { aPicture, asUpload } from '../../photos';
import { ok } from '../../world';

const JPEG = await aPicture({ width: 16, height: 16 }).jpeg().toBuffer();
const POSITION = { lat: ROTTERDAM.lat, lng: ROTTERDAM.lng };
const ISSUE = { category: 'damage', description: 'Two pallets are wet' };
const FUEL_STOP = { litres: 300, ...POSITION };

export function createShipmentExamples({ server, shipper, carrier, shipment }) {
  const { booker } = shipper;
  const { dispatcher, driver } = carrier;
  const booking = aBooking(carrier.id, { container: aContainer() });

  /** A request by `user` about a new shipment in `status`. */
  async function buildShipmentRequest(status, user, input?) {
    const { id, version } = await shipment(status, { container: aContainer() });
    return { user, params: { id }, input: input && { version, ...input } };
  }

  async function buildListRequest(user) {
    await shipment('in_transit');
    return { user };
  }

  async function buildReportRequest(input = {}) {
    await Promise.all([shipment('delivered'), createFuelStop()]);
    const [from, to] = [-7, 7].map((dayOffset) => dayAt(dayOffset, '00:00').slice(0, 10));
    return { user: dispatcher, input: { from, to, ...input } };
  }

  const buildRecordRequest = ({ id }) => ({ user: dispatcher, params: { id } });
  const buildFilterRequest = ({ shipmentId }) => ({ user: dispatcher, input: { shipmentId } });

  async function buildTripInput(input) {
    const { id } = await shipment('in_transit');
    return { shipmentId: id, ...input };
  }

  const createIssue = async () => ok(driver.post('/issues', await buildTripInput(ISSUE)));
  const createFuelStop = async () =>
    ok(driver.post('/fuel-stops', await buildTripInput(FUEL_STOP)));

  async function createPhoto() {
    const issue = await createIssue();
    return ok(driver.post(`/photos?issueId=${issue.id}`, asUpload(JPEG)));
  }

  async function createMessage() {
    const { id } = await shipment('assigned');
    return ok(driver.post(`/shipments/${id}/messages`, { text: 'At the gate' }));
  }

  return {
    bookShipment: () => ({ user: booker, input: booking }),
    getShipment: () => buildShipmentRequest('in_transit', booker),
    getConsignmentNote: () => buildShipmentRequest('in_transit', driver),
    amendShipment: () =>
      buildShipmentRequest('assigned', booker, { ...booking, notes: 'Ring first' }),
    acceptShipment: () => buildShipmentRequest('requested', dispatcher, {}),
    rejectShipment: () =>
      buildShipmentRequest('requested', dispatcher, { reason: 'No truck free' }),
    cancelShipment: () => buildShipmentRequest('assigned', booker, { reason: 'Order withdrawn' }),
    getCrewAdvice: () => buildShipmentRequest('accepted', dispatcher),
    assignDriver: () =>
      buildShipmentRequest('accepted', dispatcher, {
        driverId: driver.id,
        vehiclePlate: 'PO 4471K',
      }),
    startTrip: () => buildShipmentRequest('assigned', driver, {}),
    abandonTrip: () => buildShipmentRequest('in_transit', dispatcher, { reason: 'Engine failure' }),
    async recordStopEvent() {
      const { id, stops } = await shipment('in_transit');
      return { user: driver, params: { id, stopId: stops[0].id }, input: { type: 'done' } };
    },
    async sendPings() {
      const request = await buildShipmentRequest('in_transit', driver);
      return { ...request, input: { pings: [{ ...POSITION, at: server.now() }] } };
    },
    listPings: () => buildShipmentRequest('in_transit', dispatcher),

    listShipments: () => buildListRequest(booker),
    countShipments: () => buildListRequest(booker),
    listTrips: () => buildListRequest(driver),
    getBoard: () => buildListRequest(dispatcher),
    exportShipmentsXlsx: () => buildListRequest(booker),
    exportShipmentsCsv: () => buildListRequest(booker),
    exportFuelStopsXlsx: buildReportRequest,
    exportFuelStopsCsv: buildReportRequest,
    getReport: buildReportRequest,
    listCountedShipments: () => buildReportRequest({ figure: 'loads' }),

    reportIssue: async () => ({ user: driver, input: await buildTripInput(ISSUE) }),
    listIssues: () => createIssue().then(buildFilterRequest),
    acknowledgeIssue: () => createIssue().then(buildRecordRequest),
    resolveIssue: () => createIssue().then(buildRecordRequest),
    confirmFuelStop: async () => ({ user: driver, input: await buildTripInput(FUEL_STOP) }),
    listFuelStops: () => createFuelStop().then(buildFilterRequest),
    uploadPhoto: async () => ({
      user: driver,
      input: { issueId: (await createIssue()).id },
      file: JPEG,
    }),
    getPhoto: () => createPhoto().then(buildRecordRequest),
    getThumbnail: () => createPhoto().then(buildRecordRequest),

    sendMessage: () => buildShipmentRequest('assigned', driver, { text: 'At the gate' }),
    listMessages: async () => buildRecordRequest({ id: (await createMessage()).shipmentId }),
    async markMessagesRead() {
      const { shipmentId, id } = await createMessage();
      return { user: dispatcher, params: { id: shipmentId, messageId: id } };
    },
    findUnreadThreads: async () => ({
      user: dispatcher,
      input: { shipmentIds: (await createMessage()).shipmentId },
    }),

    listNotifications: () => buildListRequest(dispatcher),
    countUnreadNotifications: () => buildListRequest(dispatcher),
    markAllNotificationsRead: () => buildListRequest(dispatcher),
    async markNotificationRead() {
      await shipment();
      const { items } = await ok(dispatcher.get('/notifications'));
      return buildRecordRequest(items[0]);
    },
    getFollowing: () => buildShipmentRequest('requested', booker),
    setFollowing: () => buildShipmentRequest('requested', booker, { following: true }),
  };
}
