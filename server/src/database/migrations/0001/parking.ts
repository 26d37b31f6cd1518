import {sql, type ColumnDefinitionBuilder, type Kysely} from 'kysely';

const required = (column: ColumnDefinitionBuilder) => column.notNull();

export async function createParkingTables(db: Kysely<unknown>): Promise<void> {
  // Tickets outlive their host, kiosk and sub-company, so these are not foreign keys.
  await db.schema
    .createTable('parkingTicket')
    .addColumn('id', 'text', (column) => column.primaryKey().notNull())
    .addColumn('kioskId', 'text', required)
    .addColumn('hostId', 'text', required)
    .addColumn('subCompanyId', 'text', required)
    .addColumn('plate', 'text', required)
    .addColumn('carKey', 'text')
    .addColumn('searchKey', 'text')
    .addColumn('day', 'text', required)
    .addColumn('number', 'text', required)
    .addColumn('heldNumber', 'text', (column) => column.unique())
    .addColumn('checkToken', 'text', (column) => column.notNull().unique())
    .addColumn('issuedAt', 'bigint', required)
    .addColumn('validUntil', 'bigint', required)
    .addColumn('voided', 'integer', required)
    .addColumn('version', 'integer', required)
    .addUniqueConstraint('parkingTicketOneADay', ['day', 'carKey'])
    .execute();
  await db.schema
    .createIndex('parkingTicketByPlate')
    .on('parkingTicket')
    .columns(['searchKey', 'validUntil'])
    .execute();
  await db.schema
    .createIndex('parkingTicketByKiosk')
    .on('parkingTicket')
    .columns(['kioskId', 'issuedAt'])
    .execute();
  // Leaves erased tickets out, so that erasing never walks over them again.
  await db.schema
    .createIndex('parkingTicketByEnd')
    .on('parkingTicket')
    .column('validUntil')
    .where(sql.ref('carKey'), 'is not', null)
    .execute();

  await db.schema
    .createTable('parkingChange')
    .addColumn('ticketId', 'text', (column) =>
      column.notNull().references('parkingTicket.id').onDelete('cascade'),
    )
    .addColumn('version', 'integer', required)
    .addColumn('action', 'text', required)
    .addColumn('hours', 'integer')
    .addColumn('staffId', 'text', required)
    .addColumn('madeAt', 'bigint', required)
    .addPrimaryKeyConstraint('parkingChangeKey', ['ticketId', 'version'])
    .execute();

  await db.schema
    .createTable('attendantLink')
    .addColumn('id', 'text', (column) => column.primaryKey().notNull())
    .addColumn('name', 'text', required)
    .addColumn('tokenHash', 'text', (column) => column.notNull().unique())
    .addColumn('createdAt', 'bigint', required)
    .execute();
}
