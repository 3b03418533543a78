import board from './board.json';
import booking from './booking.json';
import common from './common.json';
import consignmentNote from './consignment-note.json';
import fields from './fields.json';
import fleet from './fleet.json';
import format from './format.json';
import fuel from './fuel.json';
import home from './home.json';
import issues from './issues.json';
import map from './map.json';
import messages from './messages.json';
import notifications from './notifications.json';
import outbox from './outbox.json';
import photos from './photos.json';
import places from './places.json';
import privacy from './privacy.json';
import problems from './problems.json';
import profile from './profile.json';
import proof from './proof.json';
import reports from './reports.json';
import shipment from './shipment.json';
import signIn from './sign-in.json';
import spreadsheets from './spreadsheets.json';
import tracking from './tracking.json';
import trip from './trip.json';
import ui from './ui.json';
import workspace from './workspace.json';

export const pl = {
  board,
  booking,
  common,
  consignmentNote,
  fields,
  fleet,
  format,
  fuel,
  home,
  issues,
  map,
  messages,
  notifications,
  outbox,
  photos,
  places,
  privacy,
  problems,
  profile,
  proof,
  reports,
  shipment,
  signIn,
  spreadsheets,
  tracking,
  trip,
  ui,
  workspace,
};
