import { randomBytes } from 'node:crypto';
import { aBooking, LODZ, ROTTERDAM } from '../../freight';
import { ok } from '../../world';

export function createOfficeExamples({ server, shipper, carrier, shipment }) {
  const { booker } = shipper;
  const { dispatcher, driver } = carrier;
  let sequenceNumber = 1000;

  const buildPlace = () => ({ ...LODZ, siteName: `Gate ${sequenceNumber++}` });
  const buildVehicle = () => ({ plate: `WX ${sequenceNumber++}A` });
  const createPlace = () => ok(dispatcher.post('/places', buildPlace()));
  const createVehicle = () => ok(dispatcher.post('/vehicles', buildVehicle()));

  const buildDispatcherRequest = () => ({ user: dispatcher });
  const buildRecordRequest = ({ id }, input?) => ({ user: dispatcher, params: { id }, input });

  async function buildTrackerRequest() {
    const { id: vehicleId, plate } = await createVehicle();
    const { path } = await ok(dispatcher.post(`/vehicles/${vehicleId}/tracker`));
    const { id, version } = await shipment('in_transit');
    const assignment = { version, driverId: driver.id, vehicleId, vehiclePlate: plate };
    await ok(dispatcher.post(`/shipments/${id}/assign`, assignment));

    const query = { lat: ROTTERDAM.lat, lon: ROTTERDAM.lng, speed: 30, timestamp: server.now() };
    return { params: { secret: path.split('/').at(-1) }, query };
  }

  return {
    listPlaces: () => createPlace().then(buildDispatcherRequest),
    addPlace: () => ({ user: dispatcher, input: buildPlace() }),
    editPlace: async () => buildRecordRequest(await createPlace(), buildPlace()),
    deletePlace: () => createPlace().then(buildRecordRequest),
    dismissSuggestedPosition: () => createPlace().then(buildRecordRequest),

    listFleet: () => createVehicle().then(buildDispatcherRequest),
    addVehicle: () => ({ user: dispatcher, input: buildVehicle() }),
    editVehicle: async () => buildRecordRequest(await createVehicle(), buildVehicle()),
    removeVehicle: () => createVehicle().then(buildRecordRequest),
    issueTrackerAddress: () => createVehicle().then(buildRecordRequest),
    revokeTrackerAddress: () => createVehicle().then(buildRecordRequest),
    reportFromTracker: buildTrackerRequest,
    reportFromTrackerByQuery: buildTrackerRequest,

    getImportTemplateXlsx: buildDispatcherRequest,
    getImportTemplateCsv: buildDispatcherRequest,
    previewImport: async () => ({
      user: booker,
      file: await ok(booker.get('/imports/template.csv')),
    }),
    mapImportColumns: () => ({
      user: booker,
      input: { columns: [{ key: 'kilo', field: 'weightKg' }] },
    }),
    bookImportedLoads() {
      const key = `${randomBytes(32).toString('base64url')}/1`;
      return { user: booker, input: { loads: [{ key, booking: aBooking(carrier.id) }] } };
    },
  };
}
