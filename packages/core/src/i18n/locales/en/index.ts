import board from './board.json' with { type: 'json' };
import booking from './booking.json' with { type: 'json' };
import common from './common.json' with { type: 'json' };
import consignmentNote from './consignment-note.json' with { type: 'json' };
import crash from './crash.json' with { type: 'json' };
import exporting from './exporting.json' with { type: 'json' };
import fields from './fields.json' with { type: 'json' };
import fleet from './fleet.json' with { type: 'json' };
import format from './format.json' with { type: 'json' };
import fuel from './fuel.json' with { type: 'json' };
import home from './home.json' with { type: 'json' };
import importing from './importing.json' with { type: 'json' };
import issues from './issues.json' with { type: 'json' };
import map from './map.json' with { type: 'json' };
import messages from './messages.json' with { type: 'json' };
import notifications from './notifications.json' with { type: 'json' };
import outbox from './outbox.json' with { type: 'json' };
import photos from './photos.json' with { type: 'json' };
import places from './places.json' with { type: 'json' };
import privacy from './privacy.json' with { type: 'json' };
import problems from './problems.json' with { type: 'json' };
import profile from './profile.json' with { type: 'json' };
import proof from './proof.json' with { type: 'json' };
import reports from './reports.json' with { type: 'json' };
import shipment from './shipment.json' with { type: 'json' };
import signIn from './sign-in.json' with { type: 'json' };
import tracking from './tracking.json' with { type: 'json' };
import trip from './trip.json' with { type: 'json' };
import ui from './ui.json' with { type: 'json' };
import workspace from './workspace.json' with { type: 'json' };

export const en = {
  board,
  booking,
  common,
  consignmentNote,
  crash,
  exporting,
  fields,
  fleet,
  format,
  fuel,
  home,
  importing,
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
  tracking,
  trip,
  ui,
  workspace,
};
