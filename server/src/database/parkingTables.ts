import type {Flag} from './columns';

export interface TicketRow {
  id: string;
  kioskId: string;
  hostId: string;
  /** The host's at the time of issue. */
  subCompanyId: string;
  /** Empty once erased; `carKey` and `searchKey` are then `null`. */
  plate: string;
  carKey: string | null;
  searchKey: string | null;
  /** The organisation's calendar day of issue, `YYYY-MM-DD`. */
  day: string;
  number: string;
  /** The number again, until a later ticket takes it over. Unique. */
  heldNumber: string | null;
  /** Kept readable, since a repeat gives the same address back. */
  checkToken: string;
  issuedAt: number;
  validUntil: number;
  voided: Flag;
  /** How many changes it has had. */
  version: number;
}

export interface TicketChangeRow {
  ticketId: string;
  /** The ticket's version after this change. */
  version: number;
  action: 'extend' | 'void';
  hours: number | null;
  staffId: string;
  madeAt: number;
}

export interface AttendantLinkRow {
  id: string;
  name: string;
  tokenHash: string;
  createdAt: number;
}

export interface ParkingTables {
  parkingTicket: TicketRow;
  parkingChange: TicketChangeRow;
  attendantLink: AttendantLinkRow;
}
