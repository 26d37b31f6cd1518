import {setTimeout as delay} from 'node:timers/promises';
import {SECOND_MS} from '@reception/core/time/durations';
import {canBeAnswered} from '@reception/core/visits/states';
import {databaseFault} from '../database/faults';
import {pause} from '../lib/clock';
import type {Services} from '../services';
import {LEASE_MS, type Claimed} from '../visits/deliveries';
import {claimAbandoned, setLease} from '../visits/leases';
import {deliver, recordResult} from './deliver';
import type {Channels, SendResult} from './noticeSender';

const RENEW_WITH_LEFT_MS = 10 * SECOND_MS;
const DRAIN_MS = 5 * SECOND_MS;

interface Job {
  visitId: string;
  leasedUntil: number;
  interrupt: AbortController;
  done: Promise<void>;
}

/** Sends this process's Deliveries side by side, and takes over those that another left. */
export class Outbox {
  private readonly jobs = new Map<string, Job>();
  private readonly stopping = new AbortController();

  constructor(
    private readonly services: Services,
    private readonly senders: Channels['senders'],
  ) {
    const {bus} = services.database;
    bus.on('deliveries.claimed', (claims) =>
      claims.forEach((claim) => this.start(claim)),
    );
    bus.on('gateway.gaveUp', ({deliveryId}) =>
      this.jobs.get(deliveryId)?.interrupt.abort(),
    );
    bus.on('visit.changed', ({id, state}) => {
      if (!canBeAnswered(state)) {
        this.jobs.forEach((job) => job.visitId === id && job.interrupt.abort());
      }
    });
  }

  async sweep(): Promise<void> {
    const {database, clock} = this.services;
    const now = clock.now();
    const lapsing = [...this.jobs].filter(
      ([, job]) => job.leasedUntil - now < RENEW_WITH_LEFT_MS,
    );
    await Promise.all(
      lapsing.map(async ([id, job]) => {
        if (await database.write((tx) => setLease(tx, id, now + LEASE_MS))) {
          job.leasedUntil = now + LEASE_MS;
        } else {
          // It was settled elsewhere, and the event was missed.
          job.interrupt.abort();
        }
      }),
    );
    await claimAbandoned(this.services, (id) => this.jobs.has(id));
  }

  /** Lets what is under way finish for a moment, then hands the rest to the next process. */
  async stop(): Promise<void> {
    const finished = (): Promise<unknown> =>
      Promise.all([...this.jobs.values()].map(({done}) => done));
    await Promise.race([finished(), delay(DRAIN_MS, null, {ref: false})]);
    this.stopping.abort();
    this.jobs.forEach((job) => job.interrupt.abort());
    await finished();
  }

  private start(claim: Claimed): void {
    const {id, visitId, leasedUntil} = claim.delivery;
    if (this.stopping.signal.aborted) {
      return;
    }
    const interrupt = new AbortController();
    const done = this.work(claim, interrupt.signal)
      // Its lease runs out, and it is tried again.
      .catch((err: unknown) =>
        this.services.log.error(
          {err, deliveryId: id},
          'A delivery was left unsettled',
        ),
      )
      .finally(() => this.jobs.delete(id));
    this.jobs.set(id, {
      visitId,
      leasedUntil: leasedUntil ?? 0,
      interrupt,
      done,
    });
  }

  private async work(claim: Claimed, signal: AbortSignal): Promise<void> {
    const {database, log} = this.services;
    const {id, channel} = claim.delivery;
    const result = await deliver(this.services, this.senders, claim, signal);
    if (result.state === 'failed' && signal.aborted) {
      await database.write((tx) => setLease(tx, id, 0));
      return;
    }
    if (result.state === 'failed') {
      log.warn(
        {deliveryId: id, channel, reason: result.reason},
        'A notice failed',
      );
    }
    await this.record(claim, result);
  }

  /** Waits for a database that is away: otherwise the notice would go out again and a key press be lost. */
  private async record(claim: Claimed, result: SendResult): Promise<void> {
    const {signal} = this.stopping;
    try {
      await recordResult(this.services, claim, result);
    } catch (error) {
      if (signal.aborted || !databaseFault(error as Error)) {
        throw error;
      }
      await pause(this.services.clock, SECOND_MS, signal);
      await this.record(claim, result);
    }
  }
}
