import {
  dayOf,
  newPatient,
  newStandardChart,
  shiftDay,
  type PatientChart,
  type Patient,
} from '@smidgen/core';
import { refusalOf, type Outcome } from '@smidgen/mobile/src/store/outcome';
import type { Clinic } from './clinic';
import type { Form } from './forms';
import type { Save } from './ledger';
import type { Phone } from './phone';
import type { World } from './world';

/** What an action returns when its code has thrown. */
const UNEXPECTED_ERROR = refusalOf(new Error()).message;

const DAY_MINUTES = 24 * 60;
const CLOCK_ERRORS_MINUTES = [3, 60, 12 * 60, 3 * DAY_MINUTES, 365 * DAY_MINUTES];

export type Activity = (parent: Parent) => unknown;

/** Someone who uses one of the phones. */
export class Parent {
  constructor(
    private world: World,
    readonly phone: Phone,
    private clinic: Clinic,
    private pickActivity: () => Activity,
  ) {}

  async doSomething(): Promise<void> {
    await this.phone.open();
    if (this.phone.charts.length === 0) await this.startFromEmptyList();
    else await this.pickActivity()(this);
  }

  /** If the parent is slow, a sync runs while the form is open. */
  async fillIn(form: Form, { isSlow = false } = {}): Promise<void> {
    const { ledger, random } = this.world;
    const { name, store } = this.phone;
    const shown = this.pickChart();
    const { buckets } = store.getState().patients.find(({ chart }) => chart === shown);
    const openedOn = isSlow ? [...buckets.values()] : undefined;
    if (isSlow) await store.actions.syncRecords();

    let saves: Save[] = [];
    const saving = store.actions.record(shown.patient.id, (chart, context) => {
      const decision = form(chart, context, random, isSlow ? shown : chart);
      if (decision.ok)
        saves = ledger.begin(name, decision.changes, chart, isSlow ? shown : undefined);
      for (const { change } of saves) this.log(`saves ${JSON.stringify(change)}`);
      return { ...decision, openedOn };
    });
    if ((await this.attempt(`${form.name} form`, saving)).ok) ledger.confirm(saves);
  }

  addOrDeletePatient(): Promise<void> {
    const wanted = this.world.random.integer(2, 3);
    return this.phone.charts.length < wanted ? this.addPatient() : this.deletePatient();
  }

  async linkOrUnlink(): Promise<void> {
    const { patient, clinicPlan } = this.pickChart();
    if (!clinicPlan || clinicPlan.unlinkedAt) return this.link(patient);

    this.world.ledger.linksAskedToEnd.add(clinicPlan.linkId);
    const unlinking = this.phone.store.actions.unlink(patient.id);
    await this.attempt(`end link ${clinicPlan.linkId}`, unlinking);
  }

  sync(): Promise<Outcome> {
    const { actions } = this.phone.store;
    void actions.updateLog();
    return this.attempt('sync', actions.syncNow());
  }

  toggleOnline(): void {
    const { connection } = this.phone;
    connection.setOnline(!connection.isOnline());
    this.log(connection.isOnline() ? 'is online' : 'is offline');
  }

  setClock(): void {
    const { phone, world } = this;
    const error = world.random.pick([-1, 1]) * world.random.pick(CLOCK_ERRORS_MINUTES);
    phone.clockErrorMinutes = phone.clockErrorMinutes === 0 ? error : 0;
    this.log(`has its clock at ${phone.now().toISOString()}`);
  }

  private async startFromEmptyList(): Promise<void> {
    this.phone.connection.setOnline(true);
    const { ok } = await this.sync();
    if (ok && this.phone.charts.length === 0) await this.addPatient();
  }

  /** Mostly the first patient's, so that the two phones get in each other's way. */
  private pickChart(): PatientChart {
    const { charts } = this.phone;
    return this.world.random.chance(0.7) ? charts[0] : this.world.random.pick(charts);
  }

  private async addPatient(): Promise<void> {
    const { ledger, random } = this.world;
    const now = this.phone.now();
    const details = { name: `Child${random.serial()}`, birthDate: '2020-05-05', weightKg: 20 };
    const patient = newPatient(random.uuid(), details, now);
    if (random.chance(0.3)) return this.link(patient);

    const pick = { stepId: 'standard-4', stepSince: shiftDay(dayOf(now), -14) };
    const changes = newStandardChart(patient, pick, null, { now, newId: () => random.uuid() });
    const saves = ledger.begin(this.phone.name, changes);
    const adding = this.phone.store.actions.addPatient(changes);
    if ((await this.attempt(`add patient ${patient.id}`, adding)).ok) ledger.confirm(saves);
  }

  private async deletePatient(): Promise<void> {
    const { ledger, random } = this.world;
    const { charts, name, store } = this.phone;
    const { id } = random.pick(charts).patient;

    ledger.patientsAskedToDelete.add(id);
    const { ok } = await this.attempt(`delete patient ${id}`, store.actions.deletePatient(id));
    if (ok) ledger.patientsDeleted.set(id, name);
  }

  private async link(patient: Patient): Promise<void> {
    const code = this.clinic.issueCode(patient);
    const linking = this.phone.store.actions.redeemLinkCode(code, patient, {
      confirmedName: true,
      confirmedSecondLink: true,
    });
    await this.attempt(`link patient ${patient.id}`, linking);
  }

  private async attempt(what: string, action: Promise<Outcome>): Promise<Outcome> {
    this.log(`${what}…`);
    const outcome = await action;
    this.log(`${what}: ${outcome.ok ? 'done' : outcome.message}`);
    if (!outcome.ok && outcome.message === UNEXPECTED_ERROR) {
      this.world.report(`${this.phone.name} threw an error in: ${what}`);
    }
    return outcome;
  }

  private log(what: string): void {
    this.world.log(this.phone.name, what);
  }
}
