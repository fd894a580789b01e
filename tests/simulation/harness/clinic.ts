import type { AccountLinks } from '@smidgen/api/src/db/repositories';
import { findLinkChart } from '@smidgen/api/src/family/links/server-chart';
import { endLink } from '@smidgen/api/src/family/links/unlink';
import { writeAsServer } from '@smidgen/api/src/family/sync/write-as-server';
import {
  EPINEPHRINE_DEVICES,
  ALWAYS_LOADED_KINDS,
  VISIT_OUTCOMES,
  activeHold,
  activePause,
  changeStep,
  changeStepSchema,
  clinicTreatment,
  dayOf,
  deviceMedication,
  orderLowerDose,
  pauseDosing,
  plannedMgOf,
  recordVisit,
  recordVisitSchema,
  releaseHold,
  resumeDosing,
  shiftDay,
  type ClinicChart,
  type OrderDecision,
  type Patient,
} from '@smidgen/core';
import type { MemoryServer } from '@smidgen/dev/memory-server';
import { addLinkCode } from '@smidgen/dev/memory-server/links';
import type { World } from './world';

const LOWER_DOSES = [
  [],
  [{ percentOfDose: 50, doseCount: 2 }],
  [
    { percentOfDose: 25, doseCount: 1 },
    { percentOfDose: 75, doseCount: 2 },
  ],
];

/** The portal's routes need PostgreSQL, so this calls the decisions behind them. */
export class Clinic {
  constructor(
    private world: World,
    private server: MemoryServer,
    private accountId: string,
  ) {}

  issueCode({ name, birthDate }: Patient): string {
    const { random } = this.world;
    const code = String(random.serial()).padStart(8, 'A');
    const medications = [{ ...deviceMedication(EPINEPHRINE_DEVICES[0]), id: 'epinephrine' }];
    const facts = { id: random.uuid(), patientName: name, birthDate, medications };
    addLinkCode(this.server.memory, code, facts);
    return code;
  }

  async doSomething(): Promise<void> {
    const { clock, ledger, random } = this.world;
    await this.server.services.repositories.links.withLock(this.accountId, async (account) => {
      const chart = await this.pickChart(account);
      if (!chart) return;

      if (random.chance(0.1)) {
        this.world.log('clinic', `ends link ${chart.clinicPlan.linkId}`);
        ledger.linksAskedToEnd.add(chart.clinicPlan.linkId);
        await endLink(account, chart, 'clinic', clock.now());
        return;
      }

      const { changes = [] } = this.decide(chart, clock.now());
      await writeAsServer(account, changes, clock.now());
      for (const change of changes) this.world.log('clinic', `saves ${JSON.stringify(change)}`);
      ledger.confirm(ledger.begin('clinic', changes, chart));
    });
  }

  private async pickChart(account: AccountLinks): Promise<ClinicChart | null> {
    const plans = (await account.list(['clinicPlan'])).map(({ record }) => record.data);
    const plan = this.world.random.pick(plans.filter(({ unlinkedAt }) => unlinkedAt === null));
    if (!plan) return null;
    const entries = await account.listEntries(plan.patientId, [
      'dose',
      'visit',
      ...ALWAYS_LOADED_KINDS,
    ]);
    return { ...(await findLinkChart(account, plan.patientId)), entries };
  }

  private decide(chart: ClinicChart, now: Date): OrderDecision {
    const { random } = this.world;
    const context = { now, newId: () => random.uuid(), authorName: 'Nina Park' };
    const note = random.note();
    const stages = random.pick(LOWER_DOSES);
    const aDayAhead = () => shiftDay(dayOf(now), random.pick([1, 7, 14]));

    const hold = activeHold(chart, now);
    if (hold && random.chance(0.4)) {
      return releaseHold(chart, { holdKeys: hold.keys, stages, note }, context);
    }
    if (activePause(chart, now)) return resumeDosing(chart, { stages, note }, context);
    if (random.chance(0.2)) {
      const resumesOn = random.pick([null, aDayAhead()]);
      return pauseDosing(chart, { resumesOn, replacesId: null, note }, context);
    }
    if (random.chance(0.3)) return orderLowerDose(chart, { stages, note }, context);

    const { version, protocol } = chart.clinicPlan;
    const step = random.pick(protocol.steps.filter(({ id }) => id !== chart.clinicPlan.stepId));
    const doses = { fromMg: plannedMgOf(clinicTreatment(chart).step), toMg: plannedMgOf(step) };
    const dose = { version, stepId: step.id, ...doses };
    if (random.chance(0.4))
      return changeStep(chart, changeStepSchema.parse({ ...dose, note }), context);

    const outcome = random.pick(VISIT_OUTCOMES);
    const visit = recordVisitSchema.parse({
      outcome,
      at: now.toISOString(),
      dose: outcome === 'not_dosed' ? null : { ...dose, watchedMinutes: 60 },
      nextVisit: { day: aDayAhead(), timeOfDay: null },
      note,
    });
    return recordVisit(chart, visit, context);
  }
}
