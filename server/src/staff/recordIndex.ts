import {setImmediate as letOthersRun} from 'node:timers/promises';
import type {Searchable} from '@reception/core/directory/entry';
import {StaffIndex} from '@reception/core/directory/staffIndex';
import type {Db} from '../database/database';
import {readServerState} from '../database/serverState';

/** Few enough that the first search of a large office holds up no reply. */
const CHANGES_PER_STEP = 250;

interface Listed extends Searchable {
  subCompanyId: string | null;
}

/** Built on the first search. Each later one reads what has changed, in whichever process. */
export class RecordIndex {
  private index = new StaffIndex<Listed>();
  private epoch = '';
  private revision = 0;

  constructor(private readonly db: Db) {}

  async catchUp(): Promise<StaffIndex<Listed>> {
    const {epoch, revision} = await readServerState(this.db);
    if (epoch !== this.epoch || revision < this.revision) {
      this.index = new StaffIndex();
      this.epoch = epoch;
      this.revision = 0;
    }
    while (this.revision < revision && (await this.step())) {
      await letOthersRun();
    }
    return this.index;
  }

  /** Whether there may be more. */
  private async step(): Promise<boolean> {
    const rows = await this.db
      .selectFrom('directoryEntry')
      .leftJoin('staff', 'staff.id', 'staffId')
      .leftJoin('department', 'department.id', 'departmentId')
      .select([
        'staffId as id',
        'revision',
        'staff.subCompanyId',
        'firstName',
        'lastName',
        'department.name as department',
      ])
      .where('revision', '>', this.revision)
      .orderBy('revision')
      .limit(CHANGES_PER_STEP)
      .execute();
    this.index.remove(
      rows.filter(({firstName}) => firstName === null).map(({id}) => id),
    );
    this.index.put(
      rows.flatMap(({id, subCompanyId, firstName, lastName, department}) =>
        firstName === null || lastName === null
          ? []
          : // Staff are hidden from visitors, not from reception.
            {id, subCompanyId, firstName, lastName, department, hidden: false},
      ),
    );
    this.revision = rows.at(-1)?.revision ?? this.revision;
    return rows.length === CHANGES_PER_STEP;
  }
}
