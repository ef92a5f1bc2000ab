import assert from 'node:assert/strict';
import { mock } from 'node:test';
import { FORMAT } from '#domain/records/format.js';
import Refusal from '#domain/records/Refusal.js';
import { recordSet } from '#domain/records/recordSet.js';
import { endReview } from '../../../frontend/app/commands/outbox.js';
import { signIn, signUp } from '../../../frontend/app/commands/session.js';
import { startPhone } from '../../support/phone.js';
import { serverOnDisk } from '../../support/serverOnDisk.js';
import { openBusiness } from './business.js';
import { chanceFrom } from './chance.js';
import { checkLedger, checkWhole, liveRecords, liveValues } from './checks.js';
import { checkMeaning } from './meaning.js';
import { OWNER_ACTIONS } from './ownerActions.js';

const STEPS = 160;
const OWNER = { email: 'owner@example.com', password: 'a long password' };
const DAY_MS = 86_400_000;
const CLOCK_ERRORS = [0, 0, 1500, -1500, 600_000, -600_000, DAY_MS, -DAY_MS];
const COUNTED = ['booking', 'customer_payment', 'booking_line', 'booking_adjustment', 'expense', 'stock_move'];

const oldestFirst = (a, b) => (a.created_at + a.id < b.created_at + b.id ? -1 : 1);

function ignoreRefusal(error) {
    if (!(error instanceof Refusal)) throw error;
}

/** Three phones and a server, and all that can befall them. */
class History {
    ledger = { payments: new Map(), bookings: new Map(), droppedDishes: new Set(), deletedVendors: new Set() };
    phones = [];
    syncing = new Set();
    isCalm = true;

    constructor(chance, server, tally) {
        Object.assign(this, { chance, server });
        this.count = (name, more = 1) => (tally[name] = (tally[name] ?? 0) + more);
    }

    async begin() {
        for (const enter of [signUp, signIn, signIn]) {
            const phone = await startPhone({ url: 'unused', newId: this.chance.newId });
            phone.intercept = (request) => this.carry(phone, request);
            await phone.run(enter(OWNER));
            this.phones.push(phone);
        }
        await openBusiness(this.phones[0]);
        await this.comeToRest();
    }

    /** The network. While a request is on its way, the other phones' owners carry on. */
    async carry(phone, request) {
        const { chance, server } = this;
        mock.timers.tick(1 + chance.below(300));
        if (this.isCalm) return server.send(request);
        const others = this.phones.filter((other) => !this.syncing.has(other) && !other.isDoomed);
        if (others.length > 0 && chance.oneIn(10)) await this.sync(chance.pick(others));
        if (chance.oneIn(12)) return { status: chance.pick([408, 429, 500, 503]), date: NaN };
        if (chance.oneIn(10)) throw this.drop('dropped requests');
        const reply = await server.send(request);
        if (chance.oneIn(6)) throw this.drop('dropped replies');
        if (!phone.isDoomed && chance.oneIn(8)) await this.act(phone);
        return reply;
    }

    drop(what) {
        this.count(what);
        return new Refusal('needs_internet');
    }

    async act(phone) {
        const { chance, ledger } = this;
        const { records, run } = phone;
        const [, tables, action] = OWNER_ACTIONS[chance.weighted(OWNER_ACTIONS)];
        if (tables.some((table) => records.all(table).length === 0)) return;
        // Mostly the first few, so that phones often work on the same record.
        const among = (rows) => (chance.oneIn(3) ? rows : [...rows].sort(oldestFirst).slice(0, 3));
        const chosen = tables.map((table) => chance.pick(among(records.all(table))));
        await action({ phone, run, records, chance, ledger }, ...chosen).then(
            () => this.count('actions'),
            ignoreRefusal,
        );
    }

    sync(phone) {
        this.syncing.add(phone);
        return this.signInAndSync(phone).finally(() => this.syncing.delete(phone));
    }

    async signInAndSync(phone) {
        for (let tries = 0; tries < 2; tries++) {
            if (phone.signIn.expired) await phone.run(signIn(OWNER)).catch(ignoreRefusal);
            await phone.run(endReview());
            if (await phone.sync()) return true;
        }
        return false;
    }

    async kill(phone) {
        const isActing = this.chance.oneIn(4);
        const keys = this.chance.below(isActing ? 2 : 12);
        phone.isDoomed = true;
        if (!(await phone.killAfter(keys, () => (isActing ? this.act(phone) : this.sync(phone)))))
            await phone.restart();
        phone.isDoomed = false;
        this.syncing.delete(phone);
        this.count('app kills');
    }

    async restore() {
        // With every phone up to date, the phones between them must put the server back exactly.
        const before = this.chance.oneIn(4) && (await this.comeToRest());
        await this.restoreBackup();
        this.count('restores');
        if (before) assert.deepEqual(liveValues(await this.comeToRest()), liveValues(before));
    }

    /** Lets every phone sync on a good network, checks that all agree, and resolves to the server's records. */
    async comeToRest() {
        this.isCalm = true;
        for (const phone of [...this.phones, ...this.phones]) assert.ok(await this.sync(phone), 'a sync failed');
        const { token } = await this.phones[0].vault.read();
        const { data } = await this.server.send({ method: 'get', url: '/sync', params: { format: FORMAT }, token });
        const records = recordSet().withRows(data.records);
        checkWhole(records);
        checkLedger(records, this.ledger);
        checkMeaning(records, this.ledger);
        for (const phone of this.phones) {
            await phone.restart();
            assert.deepEqual(liveRecords(phone.records), liveRecords(records));
            // Only a delete can be refused here, when another phone has linked to its record meanwhile.
            for (const { refusal } of phone.outbox) assert.equal(refusal?.error, 'still_linked');
        }
        this.isCalm = false;
        return records;
    }

    async play() {
        const { chance, server } = this;
        const events = {
            act: [30, (phone) => this.act(phone)],
            sync: [12, (phone) => this.sync(phone)],
            kill: [6, (phone) => this.kill(phone)],
            setClock: [2, (phone) => (phone.clockError = chance.pick(CLOCK_ERRORS))],
        };
        const [backUpAt, restartAt] = [chance.below(STEPS / 2), chance.below(STEPS)];
        const restoresAt = [0, 1].slice(chance.below(2)).map(() => STEPS / 2 + chance.below(STEPS / 2));
        await this.begin();
        for (let step = 0; step < STEPS; step++) {
            mock.timers.tick(chance.pick([0, 40, 5000, 600_000]));
            if (step === backUpAt) this.restoreBackup = await (chance.oneIn(2) ? server.backUp() : server.snapshot());
            if (step === restartAt) await server.restart().then(() => this.count('server restarts'));
            if (restoresAt.includes(step)) await this.restore();
            await events[chance.weighted(events)][1](chance.pick(this.phones));
            for (const phone of this.phones) checkWhole(phone.records);
        }
        const records = await this.comeToRest();
        for (const table of COUNTED) this.count(table, records.all(table).length);
    }
}

/** Plays the history that `seed` stands for, on a mocked Date, adds its counts to `tally`, and throws at a fault. */
export async function playHistory(seed, tally = {}) {
    mock.timers.enable({ apis: ['Date'], now: Date.UTC(2027, 4, 1, 6) });
    const server = await serverOnDisk();
    try {
        await new History(chanceFrom(seed), server, tally).play();
    } finally {
        await server.close();
        mock.timers.reset();
    }
}
