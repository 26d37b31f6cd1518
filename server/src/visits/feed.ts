import {mayHandleVisit} from '../access/policy';
import type {Services} from '../services';
import {toKioskVisit, toStaffVisit} from './shapes';

/** Sends `visit.updated` to a visit's kiosk first, then to the staff who may read it. */
export function feedVisits({database, hub: {kiosks, staff}}: Services): void {
  database.bus.on('visit.changed', async (row) => {
    kiosks.send(kiosks.withId(row.kioskId), {
      type: 'visit.updated',
      data: toKioskVisit(row),
    });
    if (staff.isEmpty) {
      return;
    }
    const data = await toStaffVisit(database.db, row);
    const readers = staff.where((caller) =>
      mayHandleVisit(caller, data, data.deliveries),
    );
    staff.send(readers, {type: 'visit.updated', data});
  });
}
