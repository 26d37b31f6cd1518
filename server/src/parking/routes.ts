import {parkingApi} from '@reception/core/api/parking';
import {covers} from '@reception/core/visits/routing';
import type {FastifyInstance} from 'fastify';
import type {StaffCaller} from '../access/caller';
import type {TicketRow} from '../database/parkingTables';
import {route} from '../http/route';
import {ApiError} from '../lib/apiError';
import type {Services} from '../services';
import {
  listAttendantLinks,
  makeAttendantLink,
  revokeAttendantLink,
} from './attendantLinks';
import {extendTicket, voidTicket} from './changes';
import {issueTicket} from './issue';
import {listTickets} from './lookUp';
import {attendantPage} from './pages/attendantPage';
import {checkPage} from './pages/checkPage';
import {readTicket, toStaffTicket, toStaffTickets, toTicket} from './tickets';

function feedTickets(services: Services): void {
  const {
    database,
    hub: {staff},
  } = services;
  database.bus.on('parking.changed', async (row) => {
    const readers = () =>
      staff.where((caller) => covers(caller, row.subCompanyId));
    if (readers().length > 0) {
      const data = await toStaffTicket(services, row);
      staff.send(readers(), {type: 'parking.changed', data});
    }
  });
}

export function parkingRoutes(app: FastifyInstance, services: Services): void {
  const {database, clock, settings} = services;
  const {db, write} = database;

  async function readAs(caller: StaffCaller, id: string): Promise<TicketRow> {
    const ticket = await readTicket(db, id);
    if (!covers(caller, ticket.subCompanyId)) {
      throw new ApiError('forbidden');
    }
    return ticket;
  }

  async function changeBy(caller: StaffCaller, id: string) {
    await readAs(caller, id);
    return {ticketId: id, staffId: caller.id, madeAt: clock.now()};
  }

  route(app, parkingApi.issue, async ({caller, body}) => {
    const {ticket, repeat} = await write((tx) =>
      issueTicket(tx, caller, body, clock.now()),
    );
    return {...toTicket(services, ticket), repeat};
  });
  route(app, parkingApi.list, async ({caller, query}) => {
    const {items, next} = await listTickets(db, caller, query, clock.now());
    return {items: await toStaffTickets(services, items), next};
  });
  route(app, parkingApi.get, async ({caller, params}) =>
    toStaffTicket(services, await readAs(caller, params.id)),
  );
  route(app, parkingApi.extend, async ({caller, params, body}) => {
    const change = await changeBy(caller, params.id);
    return toStaffTicket(
      services,
      await write((tx) => extendTicket(tx, change, body)),
    );
  });
  route(app, parkingApi.void, async ({caller, params}) => {
    const change = await changeBy(caller, params.id);
    return toStaffTicket(services, await write((tx) => voidTicket(tx, change)));
  });

  route(app, parkingApi.attendantLinks, ({query}) =>
    listAttendantLinks(db, query.after),
  );
  route(app, parkingApi.makeAttendantLink, ({body, request}) => {
    const baseUrl =
      settings.publicUrl ?? `${request.protocol}://${request.host}`;
    return write((tx) =>
      makeAttendantLink(tx, body.name, baseUrl, clock.now()),
    );
  });
  route(app, parkingApi.revokeAttendantLink, ({params}) =>
    write((tx) => revokeAttendantLink(tx, params.id)),
  );

  checkPage(app, services);
  attendantPage(app, services);
  feedTickets(services);
}
