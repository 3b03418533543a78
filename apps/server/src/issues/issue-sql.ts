/** An `IssueReport`, from `issues i`. */
export const ISSUE_COLUMNS = `
  i.id, i.shipment_id as "shipmentId", i.reporter_id as "reporterId", i.category, i.description,
  i.status, iso(i.at) as at, '[]'::json as "photoUrls"`;

/** Everyone whom the issues of `shipments s` name. */
export const PEOPLE_IN_ISSUES = 'select reporter_id from issues where shipment_id = s.id';
